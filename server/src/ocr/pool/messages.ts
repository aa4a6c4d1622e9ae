import type { TaskName } from '../ocrTasks';

export interface TaskRequest {
  name: TaskName;
  args: unknown[];
}

/** A process sends one response when its models have loaded, then one per request. */
export type TaskResponse = { result: unknown } | { error: Error };
