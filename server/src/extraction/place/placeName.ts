import type { TextLine } from '../../ocr/TextLine';
import { getFontSize, isName, tidyName } from '../text/headings';
import { findKeyword, hasKeyword } from '../text/keywords';

import { listFeatures } from './features';
import { FEATURE_HEADINGS, HOURS_HEADINGS, NON_NAME_WORDS, OPENING_WORDS } from './keywords';
import { readScheduleTokens } from './scheduleTokens';

const MIN_CONFIDENCE = 0.8;

const HEADINGS = [...HOURS_HEADINGS, ...FEATURE_HEADINGS, ...OPENING_WORDS];
// "Up to two hours"
const DURATION = /(?:\d|one|two|three|four) ?hours/i;
const GREETING = /^(?:welcome(?: to)?|欢迎(?:光临|来到)|本[店馆]|our\b) ?/i;

/** Returns the part of `text` that could name a place: "Car park" in "Car park opening hours". */
function readName(text: string): string | undefined {
  const name = text
    .slice(0, findKeyword(text, HEADINGS)?.start)
    .replace(GREETING, '')
    .replace(/[\s:,-]{1,4}$/, '');
  const isPlaceName =
    isName(name) &&
    !hasKeyword(name, NON_NAME_WORDS) &&
    !DURATION.test(text) &&
    readScheduleTokens(name).length === 0;
  return isPlaceName ? name : undefined;
}

/** Finds the name of the place: the largest line that is not a heading, hours, a rule or a listed amenity. */
export function findPlaceName(lines: TextLine[]): { name: string; line: TextLine } | undefined {
  const [largest] = lines
    .flatMap((line, index) => {
      const isHeadingStart =
        findKeyword(`${line.text} ${lines[index + 1]?.text ?? ''}`, HOURS_HEADINGS)?.start === 0;
      const name = line.confidence >= MIN_CONFIDENCE && !isHeadingStart ? readName(line.text) : undefined;
      // "Harbour Cafe" is a name at the top of a sign or before a heading, and an amenity elsewhere.
      const isTitle = name !== line.text || (index === 0 && !/free|wi-?fi|免费/i.test(name));
      return name && (isTitle || listFeatures([line]).length === 0) ? [{ name: tidyName(name), line }] : [];
    })
    .sort((first, second) => getFontSize(second.line) - getFontSize(first.line));
  return largest;
}
