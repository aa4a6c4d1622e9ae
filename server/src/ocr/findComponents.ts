import type { Point } from './geometry';

export interface Component {
  /** The centers of the pixels on the component's edge. */
  outline: Point[];
  pixelCount: number;
  meanProbability: number;
}

const TEXT_PIXEL_THRESHOLD = 0.3;

/** Returns the 4-connected areas of text pixels in a probability map with rows of `width`. */
export function findComponents(probabilities: Float32Array, width: number): Component[] {
  const isVisited = new Uint8Array(probabilities.length);
  const isText = (index: number): boolean => (probabilities[index] ?? 0) > TEXT_PIXEL_THRESHOLD;

  function fillComponent(seedIndex: number): Component {
    const outline: Point[] = [];
    const indexes = [seedIndex];
    let probabilitySum = 0;
    isVisited[seedIndex] = 1;
    // The iteration also covers the indexes that it appends.
    for (const index of indexes) {
      const x = index % width;
      const neighbors = [
        index - width,
        index + width,
        x > 0 ? index - 1 : -1,
        x < width - 1 ? index + 1 : -1,
      ].filter(isText);
      if (neighbors.length < 4) outline.push({ x: x + 0.5, y: Math.floor(index / width) + 0.5 });
      probabilitySum += probabilities[index] ?? 0;
      for (const neighbor of neighbors) {
        if (!isVisited[neighbor]) indexes.push(neighbor);
        isVisited[neighbor] = 1;
      }
    }
    return { outline, pixelCount: indexes.length, meanProbability: probabilitySum / indexes.length };
  }

  const components: Component[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (isText(index) && !isVisited[index]) components.push(fillComponent(index));
  }
  return components;
}
