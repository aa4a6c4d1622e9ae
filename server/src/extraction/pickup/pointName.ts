import { hasChinese, toTitleCase, truncateText } from '../text/formatText';
import { parseKeywordList } from '../text/keywordList';
import { findKeywords, hasKeyword } from '../text/keywords';

const MAX_POINT_NAME_LENGTH = 80;

const POINT_LABELS = parseKeywordList(`
  pickup location, pickup point, pickup address, collection point, collection address, collection location
  locker location, locker address, location, where, address, store
  取件地址, 取货地址, 提货地址, 自提地址, 驿站地址, 取件地点, 取货地点, 取件位置, 取件点, 自提点, 取件门市, 地址, 位置, 地点
`);
const POINT_NOUNS = parseKeywordList(`
  locker, lockers, hub, post office, delivery office, customer service point, parcelshop, access point, servicepoint
  service point, depot, counter, package room, mail room, parcel room, front desk, concierge, reception, LPO
  newsagent, store, shop, pharmacy, walgreens
  驿站, 柜, 店, 超市, 代收点, 快递点, 自提点, 服务站, 服务点, 服务中心, 营业部, 门卫, 物业, 收发室, 门市, 丰巢
`);

const ARRIVAL =
  '[到送抵][达達]|(?:存放|暂存|放置)[在于至到]?|[送放存寄递运投][至到在入]|前往|到了?|[至在去]|已[放存入](?![至到在入放置])';
const CHINESE_END =
  '[,。;!?\\n\\t【】]|$|[请請了]|已[存超]|[凭憑]|取[件货]码|提货码|(?:领|来|自|提|免费|扫码)?取(?![件货]?[点柜处])|提货(?!点)';
// "已到达长兴路北段店,"
const CHINESE_PHRASE = new RegExp(
  `(?<![正现存收签迟])(?:${ARRIVAL}):?(?![了达達请])([^,。;!?\\n\\t【】]{2,60}?)(?=${CHINESE_END})`,
  'gu',
);
// "站" in "到站凭码取件", "21:00" in "9:00至21:00"
const CHINESE_NON_POINT = /^(?:[站店柜]$|期|\d{1,2}[:点月]|[您你]的?(?:包裹|快)|[^\p{Script=Han}]*$)/u;

const ACTION =
  'waiting|ready|deliver|collect|pick(?:ed)? ?-?up|arrived|left|held|holding|taken|available|placed|is now|go|(?:parcel|package) is';
const ENGLISH_END =
  '[.;!](?!\\w)|[\\n\\t(]|$|,? (?:until|by|before|after|using|with|and|for|within|from|between|today|tomorrow|' +
  'please|use|enter|your|is|to|on \\w{3,6}day|(?:pick ?-?up|collection|access) (?:code|pin)|code|pin)\\b';
// "waiting for you at the Elm Street locker."
const ENGLISH_PHRASE = new RegExp(
  `\\b(?:${ACTION})[^.!\\n]{0,40}?\\b(?:at|from|in|to(?! (?:be|collect|pick|open|get)\\b)):?\\s(?=` +
    `(?:(?:the|your|our|an?) )?(.{3,90}?)(?=${ENGLISH_END}))`,
  'gi',
);
// "3755is now at", "lockers.Enter", "isnowat"
const LOST_SPACE =
  /(?<=\d{3})(?=[a-z]{2})|(?<=[a-z][.,])(?=[A-Z][a-z])|(?<=is)(?=now ?at\b)|(?<=is ?now)(?=at\b)/g;
// "10am", "3 days", "Monday"
const ENGLISH_NON_POINT =
  /^(?:\d{1,2}(?:[:./]\d|\s?(?:[ap]m|days?|hours?|st|nd|rd|th)\b(?! (?:st|ave)))|(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|today|you\b|any\b)/i;
// "Your parcel is in a locker", "取件码"
const SENTENCE_WORD = /\b(?:you|your|is|are|will|code|pin|enter|scan)\b|[您你请码已]/i;

function tidyPointName(text: string): string {
  const name = text.replace(/^[\s:,「“"[-]{1,5}|[\s:,.。」”"\]>(-]{1,5}$/g, '');
  const capitalized = hasChinese(name)
    ? name
    : toTitleCase(name).replace(/^[a-z]/, (letter) => letter.toUpperCase());
  return truncateText(capitalized, MAX_POINT_NAME_LENGTH);
}

function findLabelledPoint(text: string): string | undefined {
  return findKeywords(text, POINT_LABELS)
    .filter(
      ({ start }) =>
        !/(?:收[货件]|寄件|delivery |email |your )$/i.test(text.slice(Math.max(0, start - 9), start)),
    )
    .map(({ keyword, start, end }) => {
      const isHeading =
        keyword.includes(' ') || hasChinese(keyword) || start === 0 || text.charAt(start - 1) === '\n';
      const separator = isHeading ? /^(?::\s?|[\n\t]|[ 为在](?=\p{Script=Han}))/u : /^:\s?/;
      const following = text.slice(end, end + MAX_POINT_NAME_LENGTH);
      if (!separator.test(following)) return undefined;
      const terminator = hasChinese(following)
        ? /[,。;\n\t]|取件码|请/
        : /[\n\t]|\. | [\w ]{0,12}(?:code|PIN)\b/;
      return following.replace(separator, '').split(terminator)[0];
    })
    .find((name) => name !== undefined && name.length >= 2);
}

function findPhrasePoint(text: string): string | undefined {
  const names = hasChinese(text)
    ? Array.from(text.matchAll(CHINESE_PHRASE), ([, name = '']) =>
        name.replace(/^.{0,12}?(?:[凭憑].{3,16}|前)到/, ''),
      ).filter((name) => !CHINESE_NON_POINT.test(name))
    : Array.from(text.replace(LOST_SPACE, ' ').matchAll(ENGLISH_PHRASE), ([, name = '']) => name).filter(
        (name) => !ENGLISH_NON_POINT.test(name) && (/[A-Z]/.test(name) || hasKeyword(name, POINT_NOUNS)),
      );
  return names.find((name) => hasKeyword(name, POINT_NOUNS)) ?? names[0];
}

/** Finds the point that a label or a phrase such as "waiting at" introduces. A name and an address are joined. */
export function findStatedPoint(text: string): string | undefined {
  const [name, address] = [findPhrasePoint(text), findLabelledPoint(text)].map(
    (part) => part && tidyPointName(part),
  );
  if (!name || !address) return name ?? address;
  if (address.includes(name)) return address;
  if (name.includes(address)) return name;
  return truncateText(`${name}${hasChinese(name) ? '，' : ', '}${address}`, MAX_POINT_NAME_LENGTH);
}

/** Finds the longest fragment of `text` that names a kind of pickup point and is not a sentence. */
export function findNamedPoint(text: string): string | undefined {
  const [name] = text
    .split(/[\n\t【】[\]。;!|]|\. |,(?! )/)
    .filter(
      (part) =>
        part.length <= MAX_POINT_NAME_LENGTH && hasKeyword(part, POINT_NOUNS) && !SENTENCE_WORD.test(part),
    )
    .sort((first, second) => second.length - first.length);
  return name && tidyPointName(name);
}
