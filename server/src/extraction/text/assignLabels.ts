import type { Box, TextLine, TextPage } from '../../ocr/TextLine';
import { isProse } from './formatText';
import { parseKeywordList } from './keywordList';
import { findKeywords } from './keywords';
import {
  getBottom,
  getHorizontalOverlap,
  getRight,
  getSpanBox,
  getVerticalOverlap,
  isSameRow,
} from './layout';

/** A part of a line: `line.text.slice(start, end)`. */
interface LineSpan {
  line: TextLine;
  start: number;
  end: number;
}

export interface Token extends LineSpan {
  /** Added to the cost of every pairing, so that a label prefers another token. */
  penalty?: number;
}

export interface LabelSet<Role extends string> {
  keywords: readonly string[];
  roleByKeyword: Map<string, Role>;
  trailingKeywords: readonly string[];
}

export interface Labelling<Role extends string> {
  role?: Role;
  keyword?: string;
  /** Below 1 within a line, 1 to 2 directly beside or below the label, and Infinity without a label. */
  labelCost: number;
}

interface Label<Role> extends LineSpan {
  role: Role;
  keyword: string;
}

/** The role of labels such as "Date" and "Time", which yield to a more specific label nearby. */
const GENERIC_ROLE = 'generic';
const MAX_COST = 3.4;
const MAX_RELIABLE_COST = 2.8;
const COST_PER_CHARACTER = 0.03;
const MAX_INLINE_DISTANCE = 50;
/** In line heights. */
const MAX_VERTICAL_GAP = 5;
/** Bounds the number of pairs on a page of dense print. */
const MAX_SPAN_COUNT = 80;

/** `trailingKeywords` names the keywords that may also follow their value, as in "08:30 出发". */
export function defineLabels<Role extends string>(
  keywordsByRole: Record<Role, string>,
  trailingKeywords = '',
): LabelSet<Role> {
  const roleByKeyword = new Map<string, Role>();
  for (const role in keywordsByRole) {
    for (const keyword of parseKeywordList(keywordsByRole[role])) roleByKeyword.set(keyword, role);
  }
  return {
    keywords: [...roleByKeyword.keys()],
    roleByKeyword,
    trailingKeywords: parseKeywordList(trailingKeywords),
  };
}

/** Adjacent keywords form one label when the second translates or completes the first: "登机 Boarding Time". */
function findLineLabels<Role extends string>(line: TextLine, labelSet: LabelSet<Role>): Label<Role>[] {
  const labels: Label<Role>[] = [];
  for (const { keyword, start, end } of findKeywords(line.text, labelSet.keywords)) {
    const role = labelSet.roleByKeyword.get(keyword);
    const previous = labels.at(-1);
    const isAdjacent = previous && /^[ /&(.:]{0,3}$/.test(line.text.slice(previous.end, start));
    if (isAdjacent && (role === previous.role || role === GENERIC_ROLE)) previous.end = end;
    else if (role) labels.push({ line, start, end, role, keyword });
  }
  return labels;
}

function getCenterY(box: Box): number {
  return box.top + box.height / 2;
}

function getBesideCost(page: TextPage, label: LineSpan, token: LineSpan): number {
  const [from, to] = [label.line.box, token.line.box];
  const height = Math.max(from.height, to.height);
  const skippedCellCount = page.lines.filter(
    ({ box }) => box.left > from.left && box.left < to.left && isSameRow(from, box),
  ).length;
  return (
    1 +
    (Math.max(0, to.left - getRight(from)) / height) * 0.015 +
    Math.abs(getCenterY(from) - getCenterY(to)) / height +
    (label.line.text.length - label.end + token.start) * COST_PER_CHARACTER +
    skippedCellCount * 1.2
  );
}

function getStackedCost(page: TextPage, label: LineSpan, token: LineSpan): number {
  const from = getSpanBox(label.line, label.start, label.end);
  const to = getSpanBox(token.line, token.start, token.end);
  const height = (from.height + to.height) / 2;
  const isAlignedLine = label.start === 0 && getHorizontalOverlap(label.line.box, token.line.box) > 0;
  if (getHorizontalOverlap(from, to) < -height && !isAlignedLine) return Infinity;
  const leftOffset = to.left - from.left;
  const rightOffset = getRight(to) - getRight(from);
  const misalignment = Math.min(...[leftOffset, rightOffset, (leftOffset + rightOffset) / 2].map(Math.abs));
  const [upper, lower] = from.top < to.top ? [from, to] : [to, from];
  const skippedLineCount = page.lines.filter(
    ({ box }) =>
      getCenterY(box) > getBottom(upper) &&
      getCenterY(box) < lower.top &&
      getHorizontalOverlap(from, box) > 0,
  ).length;
  return (
    (upper === from ? 1.2 : 2.4) +
    (Math.max(0, -getVerticalOverlap(from, to)) / height) * 0.4 +
    Math.min(1, (misalignment / height) * 0.15) +
    skippedLineCount * 0.6
  );
}

function getInlineCost(label: LineSpan, token: LineSpan, trailingCost: number): number {
  if (token.start < label.start) return label.start - token.end <= 1 ? trailingCost : Infinity;
  const distance = Math.max(0, token.start - label.end);
  return distance <= MAX_INLINE_DISTANCE ? 0.05 + distance * COST_PER_CHARACTER : Infinity;
}

function getLayoutCost(page: TextPage, label: LineSpan, token: LineSpan): number {
  const [from, to] = [label.line.box, token.line.box];
  if (-getVerticalOverlap(from, to) > Math.max(from.height, to.height) * MAX_VERTICAL_GAP) return Infinity;
  const followingText = label.line.text.slice(label.end);
  const isMidSentence = followingText.length > 12 && isProse(label.line.text);
  const hasOwnValue = /^\W*\d/.test(followingText);
  const isBeside = to.left > getRight(from) - from.height && getVerticalOverlap(from, to) > 0;
  const cost = isBeside ? getBesideCost(page, label, token) : getStackedCost(page, label, token);
  return cost + (isMidSentence ? 1.5 : 0) + (hasOwnValue ? 0.8 : 0);
}

/**
 * Pairs labels with tokens one to one, cheapest pair first. Listing the labels of unwanted values too
 * ("Issue date", "Arrives") keeps those values away from the label that a scene is looking for.
 */
export function assignLabels<Role extends string, PageToken extends Token>(
  page: TextPage,
  labelSet: LabelSet<Role>,
  allTokens: PageToken[],
): (PageToken & Labelling<Role>)[] {
  if (allTokens.length === 0) return [];
  const tokens = allTokens.slice(0, MAX_SPAN_COUNT);
  const labels = page.lines.flatMap((line) => findLineLabels(line, labelSet)).slice(0, MAX_SPAN_COUNT);

  const getTrailingCost = (label: Label<Role>, token: Token): number => {
    if (!labelSet.trailingKeywords.includes(label.keyword) || label.line.text[label.end] === ':')
      return Infinity;
    return labels.some(({ line, end }) => line === token.line && end <= token.start && token.start - end < 3)
      ? 0.5
      : 0;
  };
  const getCost = (label: Label<Role>, token: Token): number =>
    (label.line === token.line
      ? getInlineCost(label, token, getTrailingCost(label, token))
      : getLayoutCost(page, label, token)) +
    (label.role === GENERIC_ROLE ? 0.8 : 0) +
    (token.penalty ?? 0);

  const pairs = labels
    .flatMap((label) => tokens.map((token) => ({ label, token, cost: getCost(label, token) })))
    .filter(({ cost }) => cost <= MAX_COST)
    .sort((first, second) => first.cost - second.cost);
  const usedLabels = new Set<Label<Role>>();
  const labellings = new Map<Token, Labelling<Role>>();
  for (const { label, token, cost } of pairs) {
    if (usedLabels.has(label) || labellings.has(token)) continue;
    usedLabels.add(label);
    labellings.set(token, { role: label.role, keyword: label.keyword, labelCost: cost });
  }
  return tokens.map((token) => ({ ...token, labelCost: Infinity, ...labellings.get(token) }));
}

/** Whether the label is far enough from its token that the pairing may be wrong. */
export function isLabelDistant({ labelCost }: Labelling<string>): boolean {
  return labelCost > MAX_RELIABLE_COST;
}

/** Lists the tokens that have `role`, the most closely labelled first. */
export function filterByRole<Labelled extends Labelling<string>>(
  tokens: Labelled[],
  role: NonNullable<Labelled['role']>,
): Labelled[] {
  return tokens
    .filter((token) => token.role === role)
    .sort((first, second) => first.labelCost - second.labelCost);
}
