import { parseUtterance } from '../parseUtterance';

/** Wednesday 10 March 2027, 10:00 local time. */
export const REFERENCE_TIME = new Date(2027, 2, 10, 10, 0);

/** Returns the item with its fields beside `kind` and `uncertainFields`, for short assertions. */
export function parseAtReferenceTime(text, { now = REFERENCE_TIME, locale = 'en-US' } = {}) {
  const { kind, fields, uncertainFields = [] } = parseUtterance(text, now, locale);
  return { kind, ...fields, uncertainFields };
}
