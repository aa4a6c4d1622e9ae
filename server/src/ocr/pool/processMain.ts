import { decodeImage } from '../decodeImage';
import { detectRegions } from '../detectRegions';
import { loadOcrModels } from '../models';
import type { OcrTasks } from '../ocrTasks';
import { readRegion } from '../readRegion';
import type { TaskRequest, TaskResponse } from './messages';

// A terminal or service manager signals the whole process group, but the server still needs this
// process while it drains. The process exits when the server closes the IPC channel.
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => undefined);

function sendResponse(response: TaskResponse): void {
  // The send fails only when the server has exited, which leaves nobody to tell.
  process.send?.(response, () => undefined);
}

const models = await loadOcrModels(Number(process.argv[2]));
const tasks: OcrTasks = {
  decodeImage,
  detectRegions: (...args) => detectRegions(models, ...args),
  readRegion: (...args) => readRegion(models, ...args),
};

process.on('message', async ({ name, args }: TaskRequest) => {
  try {
    sendResponse({ result: await Reflect.apply(tasks[name], undefined, args) });
  } catch (error) {
    sendResponse({ error: error as Error });
  }
});
sendResponse({ result: 'ready' });
