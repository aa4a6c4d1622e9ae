import type { Point } from './geometry';

export interface Component {
  /** The corners of each horizontal run of pixels; their convex hull is the component's. */
  outline: Point[];
  pixelCount: number;
  meanProbability: number;
}

const TEXT_PIXEL_THRESHOLD = 0.3;

/** Scanline flood fill from `seedIndex`. Sets the visited pixels of `probabilities` to 0. */
function takeComponent(probabilities: Float32Array, width: number, seedIndex: number): Component {
  const isText = (index: number): boolean => (probabilities[index] ?? 0) > TEXT_PIXEL_THRESHOLD;
  const outline: Point[] = [];
  const pendingIndexes = [seedIndex];
  let pixelCount = 0;
  let probabilitySum = 0;

  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    if (!isText(index)) continue;
    const y = Math.floor(index / width);
    const rowStart = y * width;
    let start = index;
    let end = index + 1;
    while (start > rowStart && isText(start - 1)) start--;
    while (end < rowStart + width && isText(end)) end++;

    for (let runIndex = start; runIndex < end; runIndex++) {
      probabilitySum += probabilities[runIndex] ?? 0;
      probabilities[runIndex] = 0;
      if (isText(runIndex - width)) pendingIndexes.push(runIndex - width);
      if (isText(runIndex + width)) pendingIndexes.push(runIndex + width);
    }
    pixelCount += end - start;
    for (const x of [start - rowStart, end - rowStart]) outline.push({ x, y }, { x, y: y + 1 });
  }
  return { outline, pixelCount, meanProbability: probabilitySum / pixelCount };
}

/** Returns the connected areas of text pixels in a probability map with rows of `width`. */
export function findComponents(probabilityMap: Float32Array, width: number): Component[] {
  const unvisited = probabilityMap.slice();
  const components: Component[] = [];
  for (let index = 0; index < unvisited.length; index++) {
    if ((unvisited[index] ?? 0) > TEXT_PIXEL_THRESHOLD)
      components.push(takeComponent(unvisited, width, index));
  }
  return components;
}
