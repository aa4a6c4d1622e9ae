import { isDeepStrictEqual } from 'node:util';
import { createCorruptImageError } from './decodeImage';
import { getAspectRatio, type Region } from './geometry';
import { layOutPage, stackPages } from './layOutPage';
import { isRegionRead, mergeLines } from './mergeLines';
import type { TaskRunner } from './ocrTasks';
import { detectQuarterTurns, isHorizontal, isMostlyVertical } from './orientation';
import type { RegionReading } from './readRegion';
import { listUnreliableNumbers, rereadFlippedLines, rereadNumericLines } from './rereadLines';
import { scanDisplay } from './scanDisplay';
import { PIXEL_COUNTS, scanImage, turnScan, type Scan } from './scanImage';
import { scanStamp } from './scanStamp';
import type { TextPage } from './TextLine';

const MIN_CROSSWISE_ASPECT_RATIO = 3;
const MAX_TESTED_LINE_COUNT = 8;

/** Starts with the longest lines, so that the processes finish together. */
function readRegions({ readRegion }: Scan, regions: Region[]): Promise<RegionReading[]> {
  const sortedRegions = regions.toSorted((a, b) => getAspectRatio(b) - getAspectRatio(a));
  return Promise.all(sortedRegions.map((region) => readRegion(region)));
}

async function readLines(
  scan: Scan,
  regions: Region[],
  pageLines?: RegionReading[],
): Promise<RegionReading[]> {
  const lines = await rereadFlippedLines(scan.readRegion, await readRegions(scan, regions));
  return rereadNumericLines(scan.readRegion, lines, { pageLines });
}

/** Merges into `lines` what `scan` finds beyond them. */
async function addLines(lines: RegionReading[], scan: Scan, regions: Region[]): Promise<RegionReading[]> {
  const newRegions = regions.filter((region) => !isRegionRead(lines, region));
  return mergeLines(lines, await readLines(scan, newRegions, lines));
}

function hasWord({ text }: RegionReading): boolean {
  return /\p{L}{2}/u.test(text);
}

/** The region of a display is large and covers its caption, so it competes only with lines without a word. */
async function addDisplayLines(lines: RegionReading[], display: Scan): Promise<RegionReading[]> {
  const wordlessLines = lines.filter((line) => !hasWord(line));
  const newRegions = display.regions.filter((region) => !isRegionRead(wordlessLines, region));
  const newLines = (await readLines(display, newRegions, lines)).filter((line) => !hasWord(line));
  return [...lines.filter(hasWord), ...mergeLines(wordlessLines, newLines)];
}

/** Returns the scan in which the lines that cross the upright page are horizontal, if it has any. */
async function scanCrosswise(runTask: TaskRunner, upright: Scan): Promise<Scan | undefined> {
  const regions = upright.regions.filter(
    (region) => !isHorizontal(region) && region.width > MIN_CROSSWISE_ASPECT_RATIO * region.height,
  );
  if (regions.length === 0) return undefined;
  return turnScan(runTask, upright, await detectQuarterTurns(upright.readRegion, regions));
}

async function readHorizontalText(runTask: TaskRunner, scan: Scan): Promise<TextPage> {
  const [lines, coarse] = await Promise.all([
    readLines(scan, scan.regions.filter(isHorizontal)),
    scanImage(runTask, scan.image, PIXEL_COUNTS.coarse),
  ]);
  return layOutPage(await addLines(lines, coarse, coarse.regions.filter(isHorizontal)), scan.image);
}

/** Returns the result of `page` when that is well supported, in a form that can be compared. */
type SupportedResultGetter = (page: TextPage) => object | undefined;

/** Once the first readings give a supported result, only the doubtful lines that affect it are read again. */
async function readFirstPass(
  scan: Scan,
  getSupportedResult: SupportedResultGetter,
): Promise<RegionReading[]> {
  const lines = await readRegions(scan, scan.regions);
  const result = getSupportedResult(layOutPage(lines, scan.image));
  // The scan keeps these readings, so readLines adds only the second ones.
  if (!result) return readLines(scan, scan.regions);

  function isResultAffectedBy(someLines: RegionReading[]): boolean {
    const otherLines = lines.filter((line) => !someLines.includes(line));
    return !isDeepStrictEqual(result, getSupportedResult(layOutPage(otherLines, scan.image)));
  }
  // Each test is a whole extraction, so the lines are tested together first, and only a few.
  const testedLines = listUnreliableNumbers(lines).slice(0, MAX_TESTED_LINE_COUNT);
  const neededLines = isResultAffectedBy(testedLines)
    ? testedLines.filter((line) => isResultAffectedBy([line]))
    : [];
  return rereadNumericLines(scan.readRegion, lines, { isNeeded: (line) => neededLines.includes(line) });
}

/** Yields the text of an image, then the result of each further pass. A pass runs only when it is asked for. */
export async function* readPages(
  runTask: TaskRunner,
  bytes: Uint8Array,
  getSupportedResult: SupportedResultGetter,
): AsyncGenerator<TextPage> {
  const image = await runTask('decodeImage', bytes);
  if (!image) throw createCorruptImageError();
  const original = await scanImage(runTask, image);
  const [quarterTurns] = await Promise.all([
    detectQuarterTurns(original.readRegion, original.regions),
    // Horizontal text is seldom upside down, so idle processes read ahead.
    readRegions(original, isMostlyVertical(original.regions) ? [] : original.regions),
  ]);
  const upright = await turnScan(runTask, original, quarterTurns);
  let lines = await readFirstPass(upright, getSupportedResult);
  yield layOutPage(lines, upright.image);

  // The expiry stamp of a blister strip runs across the strip's other print.
  const crosswise = quarterTurns % 2 === 1 ? original : await scanCrosswise(runTask, upright);
  if (crosswise) {
    const uprightLines = lines.filter(({ region }) => isHorizontal(region));
    yield stackPages(layOutPage(uprightLines, upright.image), await readHorizontalText(runTask, crosswise));
  }

  // A small detection does not fill the cores, so the coarse and display detections run concurrently.
  const [coarse, display] = await Promise.all([
    scanImage(runTask, upright.image, PIXEL_COUNTS.coarse),
    scanDisplay(runTask, upright.image),
  ]);
  lines = await addLines(lines, coarse, coarse.regions);
  yield layOutPage(lines, upright.image);

  const stamp = await scanStamp(runTask, upright.image, lines);
  if (stamp) {
    const stampPage = layOutPage(await readLines(stamp, stamp.regions), stamp.image);
    yield stackPages(layOutPage(lines, upright.image), stampPage);
  }

  yield layOutPage(await addDisplayLines(lines, display), upright.image);
}
