import { parseKeywordList } from '../text/keywordList';
import { findKeyword } from '../text/keywords';

/** Each entry is the name to show, followed by the keywords that identify it; a lone name is its own keyword. */
const COURIERS = parseKeywordList(`
  顺丰速运/顺丰/顺豐, 京东快递/京东, 中通快递/中通, 圆通快递/圆通, 申通快递/申通, 韵达快递/韵达, 极兔速递/极兔
  中国邮政/邮政, 德邦快递/德邦, 百世快递/百世, 丹鸟, 天猫超市, 多多买菜, 美团优选, EMS
  SF Express, JD Logistics, ZTO, YTO, J&T Express, Royal Mail, Parcelforce, Evri, Hermes, DPD, Yodel, DHL, UPS
  USPS/USPS/United States Postal Service, FedEx, OnTrac, Amazon, Australia Post/Australia Post/AusPost/MyPost
  StarTrack, Aramex, CouriersPlease, Sendle, TNT, GLS, Canada Post, Purolator
`);

const LOCKER_OPERATORS = parseKeywordList(`
  菜鸟驿站/菜鸟, 丰巢, 妈妈驿站, 兔喜生活/兔喜, 速递易, 递管家, 快宝驿站, 熊猫快收, 近邻宝, 驿收发, 多多代收点/多多代收
  InPost, Luxer One, Parcel Pending, Package Concierge, Quadient, Collect+/CollectPlus, ParcelPoint, Hubbed
  Cainiao, Hive Box
`);

function indexNamesByKeyword(entries: readonly string[]): { keywords: string[]; names: Map<string, string> } {
  const names = new Map(
    entries.flatMap((entry) => {
      const [name = entry, ...keywords] = entry.split('/');
      return (keywords.length > 0 ? keywords : [name]).map((keyword) => [keyword, name] as const);
    }),
  );
  return { keywords: [...names.keys()], names };
}

const CARRIER_INDEXES = [COURIERS, LOCKER_OPERATORS].map(indexNamesByKeyword);

/** Names the courier in `text`, or else the operator of the locker or station. */
export function findCarrier(text: string): string | undefined {
  return CARRIER_INDEXES.map(({ keywords, names }) =>
    names.get(findKeyword(text, keywords)?.keyword ?? ''),
  ).find((name) => name !== undefined);
}
