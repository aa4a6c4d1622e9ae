const MIN_CODE_LENGTH = 3;
const MAX_UNHYPHENATED_LENGTH = 10;
const MAX_HYPHENATED_LENGTH = 13;

// "007 915", "4 8 2 9 1 3", "K7M 2P9", "A 4821"
const SPACED_CODE = [
  '\\d{4}(?: \\d{4}){1,3}',
  '\\d{3}(?: \\d{3,4}){1,3}',
  '\\d{2}(?: \\d{2}){2,3}',
  '\\d(?: \\d){3,7}',
  '(?=[A-Z]{0,3}\\d)[A-Z\\d]{3,4} (?=[A-Z]{1,3}\\d|\\d{1,3}[A-Z])[A-Z\\d]{3,4}',
  '[A-Z]{1,2} \\d{3,6}',
].join('|');
// "8-2-3011", "482913". OCR reads some hyphens as a middle dot or as the character 一.
const COMPACT_CODE =
  '[A-Za-z\\d]{1,40}(?: ?[-·一] ?(?=[A-Za-z]{0,2}\\d|[A-Za-z]{1,2}(?![A-Za-z]))[A-Za-z\\d]{1,20}){0,4}';
const LEADING_CODE = new RegExp(`^(?:(?:${SPACED_CODE})(?![A-Za-z\\d-])|${COMPACT_CODE})`);
// "toopen" in "482913toopen"
const ATTACHED_WORDS = /(?<=\d{4})[A-Z]?[a-z]{2}.*/;
// "小时" in "100小时", ":30" in "18:30"
const QUANTITY_SUFFIX = /^(?:[:/.]\d|[*%]|号(?!码)|栋|室|元|点|年|小时|分钟| ?(?:hours|days|digits?)\b)/i;
// "888-283-0577", "1-888-283-0577", "010-12345678", "138-0013-8000"
const PHONE_NUMBER = /^(?:(?:1-)?\d{3}[- ]\d{3}[- ]\d{4}|0\d{2,3}-\d{7,8}|1\d{2}-\d{4}-\d{4})$/;
// "2027-03-10", "6-digit", "10am"
const DATE_OR_WORD = /^(?:20\d{2}-[01]?\d-[0-3]?\d|\d{1,2}(?:st|nd|rd|th|[ap]m|-?digits?|hrs?))$/i;

// "8-2-3011", "M-2-5341", "5-5-9-13"
const SHELF_CODE = /^[A-Z\d]{1,3}(?:-[A-Z\d]{1,2}){1,2}-\d{3,5}$|^\d{1,2}(?:-\d{1,2}){3}$/i;
// "A-1024", "7-2914"
const SHORT_SHELF_CODE = /^(?:[A-Z]{1,2}\d{0,2}|\d{1,3})-\d{3,5}$/;
// "10-3-2027"
const DAY_FIRST_DATE = /^[0-3]?\d-[0-3]?\d-20[1-3]\d$/;
// "48O913", "8-2-30l1", "A·1024"
const SUSPECT_CHARACTER = /[OoIl]\d|\d[OoIl]|\d[SBZ]\d{2}|\d{2}[SBZ]\d|[·一]/;

/** Returns the run of code characters at the start of `text`, of any length, if it has a digit. */
export function readIdentifier(text: string): string | undefined {
  const identifier = LEADING_CODE.exec(text)?.[0].replace(ATTACHED_WORDS, '');
  if (!identifier || !/\d/.test(identifier) || QUANTITY_SUFFIX.test(text.slice(identifier.length)))
    return undefined;
  return PHONE_NUMBER.test(identifier) || DATE_OR_WORD.test(identifier) ? undefined : identifier;
}

/** Returns the code at the start of `text` as it was read. Tracking numbers are too long to be one. */
export function readCode(text: string): string | undefined {
  const code = readIdentifier(text) ?? '';
  const length = code.replace(/[^A-Za-z\d]/g, '').length;
  const maxLength = code.includes('-') ? MAX_HYPHENATED_LENGTH : MAX_UNHYPHENATED_LENGTH;
  return length >= MIN_CODE_LENGTH && length <= maxLength ? code : undefined;
}

/** Returns a code of only letters or of only two characters, if it ends its clause: "KXWPRT", "56". */
export function readUnusualCode(text: string): string | undefined {
  return /^(?!BELOW|ABOVE|EXPIRE|REQUIRED|NEEDED)(?:[A-Z]{5,8}|[A-Z\d]\d)(?=[,。\n]|\.(?!\d)|$)/.exec(
    text,
  )?.[0];
}

export function formatCode(code: string): string {
  return /^\d(?: \d)+$/.test(code) ? code.replaceAll(' ', '') : code.replace(/ ?[-·一] ?/g, '-');
}

/** True for the shelf, row and item form of parcel stations, which little else shares. */
export function isShelfCode(code: string): boolean {
  return SHELF_CODE.test(code) && !DAY_FIRST_DATE.test(code);
}

export function isShortShelfCode(code: string): boolean {
  return SHORT_SHELF_CODE.test(code);
}

/** True when a character of `code` is one that OCR confuses with a digit or a hyphen. */
export function hasSuspectCharacter(code: string): boolean {
  return SUSPECT_CHARACTER.test(code);
}
