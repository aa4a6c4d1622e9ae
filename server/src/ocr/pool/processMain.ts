import { serveTasks } from '../../worker/serveTasks';
import { decodeImage } from '../decodeImage';
import { detectRegions } from '../detectRegions';
import { loadOcrModels } from '../models';
import type { OcrTasks } from '../ocrTasks';
import { readRegion } from '../readRegion';

const models = await loadOcrModels(Number(process.argv[2]));
const tasks: OcrTasks = {
  decodeImage,
  detectRegions: (...args) => detectRegions(models, ...args),
  readRegion: (...args) => readRegion(models, ...args),
};

serveTasks(tasks);
