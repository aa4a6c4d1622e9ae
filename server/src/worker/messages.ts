export interface TaskRequest {
  name: string;
  args: unknown[];
}

/** A process sends one response when it is ready, then one per request. */
export type TaskResponse = { result: unknown } | { error: Error };
