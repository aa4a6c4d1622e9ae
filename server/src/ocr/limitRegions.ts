import { getAspectRatio, type Region } from './geometry';

const MAX_REGION_COUNT = 300;
// Reading time is proportional to a region's aspect ratio. This total is about 2,500 Latin characters.
const MAX_TOTAL_ASPECT_RATIO = 900;

/**
 * Bounds the time that a page of dense print takes. The longest lines are dropped first: those are
 * prose, whereas labels and values are short. `regions` are sorted by priority, and stay so.
 */
export function limitRegions(regions: Region[]): Region[] {
  const candidates = regions.slice(0, MAX_REGION_COUNT);
  const keptRegions = new Set<Region>();
  let totalAspectRatio = 0;
  for (const region of candidates.toSorted((a, b) => getAspectRatio(a) - getAspectRatio(b))) {
    totalAspectRatio += getAspectRatio(region);
    if (totalAspectRatio <= MAX_TOTAL_ASPECT_RATIO) keptRegions.add(region);
  }
  return candidates.filter((region) => keptRegions.has(region));
}
