import type { TaskRequest, TaskResponse } from './messages';

function sendResponse(response: TaskResponse): void {
  // The send fails only when the server has exited.
  process.send?.(response, () => undefined);
}

/** The child's side of a `WorkerProcess`: reports that it is ready, then runs the functions of `tasks` by name. */
export function serveTasks(tasks: object): void {
  // A terminal or service manager signals the whole process group, but the server still needs this
  // process while it drains. The process exits when the server closes the IPC channel.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => undefined);

  process.on('message', async ({ name, args }: TaskRequest) => {
    try {
      sendResponse({ result: await Reflect.apply(Reflect.get(tasks, name), undefined, args) });
    } catch (error) {
      sendResponse({ error: error as Error });
    }
  });
  sendResponse({ result: 'ready' });
}
