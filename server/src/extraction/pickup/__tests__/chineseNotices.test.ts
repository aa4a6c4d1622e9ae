import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { extractLayout } from '../../__tests__/buildPage';
import { wrapText } from './wrapText';

// Title, message, code, pointName, carrier.
// prettier-ignore
const MESSAGES = [
  ['a station message', '【菜鸟驿站】您的中通包裹已到阳光花园北门店，请21:00前凭8-2-3011取件，电话13812345678', '8-2-3011', '阳光花园北门店', '中通快递'],
  ['a locker message', '【丰巢】凭取件码「40417726」至翠湖小区3栋丰巢柜取件。快递员电话13900001111，超18小时将收费', '40417726', '翠湖小区3栋丰巢柜', '丰巢'],
  ['a code before the point', '【韵达快递】请凭B-12-408到学府路便民超市领取您的快递', 'B-12-408', '学府路便民超市', '韵达快递'],
  ['a tracking number before the code', '【京东快递】运单JD0012345678901已送达望京自提点，提货码：663120，营业时间9:00至20:00', '663120', '望京自提点', '京东快递'],
  ['a verification code for a locker', '【速递易】您的快件已存入科技园A座快递柜，请凭验证码528804取件', '528804', '科技园A座快递柜', '速递易'],
  ['a labelled address', '【兔喜生活】取件码：3-4418，取件地址：滨江路88号一楼，请及时取件', '3-4418', '滨江路88号一楼', '兔喜生活'],
  ['a name and an address', '【圆通快递】包裹已到达春风店，取件码6-1-2210，地址：柳林街12号', '6-1-2210', '春风店，柳林街12号', '圆通快递'],
  ['a shelf number', '【中国邮政】您的邮件已放在东区收发室，货架号A3-17，请于3日内领取', 'A3-17', '东区收发室', '中国邮政'],
  ['a password', '【近邻宝】快递已投递至二食堂旁5号柜，密码772019，请尽快取件', '772019', '二食堂旁5号柜', '近邻宝'],
  ['a code before its label', '【顺丰速运】905512是您的取件码，包裹暂存于金桥物业', '905512', '金桥物业', '顺丰速运'],
  ['an unlabelled shelf code', '【极兔速递】您的包裹15-3-7702已到桃园驿站，请尽快来取', '15-3-7702', '桃园驿站', '极兔速递'],
  ['a conditional mention of collection', '【申通快递】包裹在南苑代收点，取货码2-6-118，如已取件请忽略', '2-6-118', '南苑代收点', '申通快递'],
  ['a point whose name contains the verb', '【多多买菜】商品已到幸福里自取点，请凭提货码4471提货', '4471', '幸福里自取点', '多多买菜'],
  ['a phone suffix beside the code', '【德邦快递】手机尾号6621的用户，请使用20-1-5563前往西站营业部取件', '20-1-5563', '西站营业部', '德邦快递'],
  ['an arrival without a point', '【韵达快递】快递到了，取件码A123，位置：二号楼快递室', 'A123', '二号楼快递室', '韵达快递'],
  ['a parcel that a station signed for', '您的快递已签收，取件码5-1-2233，请及时到东门菜鸟驿站领取', '5-1-2233', '东门菜鸟驿站', '菜鸟驿站'],
  ['a two-digit code', '【中国邮政】您的包裹已到达大学城邮局，取件号56，请携带证件', '56', '大学城邮局', '中国邮政'],
  ["a courier's own wording", '【韵达快递】亲，快递放在小区东门鲜果店了，编号：328，记得来拿', '328', '小区东门鲜果店', '韵达快递'],
  ['traditional characters', '您的包裹已送達全家信義店，取件碼：83920417，請於七日內領取', '83920417', '全家信義店', undefined],
];

// prettier-ignore
const SCREENS = [
  ['an app card', '待取件\n\n菜鸟驿站 | 青年路店\n\n取件码\n# 7-3-2045\n中通快递 78123456789012', '7-3-2045'],
  ['a shelf label', '# 12-4-6031\n圆通 YT7512345678901\n138****5678\n2027-03-10 09:12', '12-4-6031'],
  ['a code beside a copy button', '韵达快递\n取件码    A-2-118    复制\n运单号    4312345678901', 'A-2-118'],
  ['a table with a header row', '包裹通知单\n\n订单号      取货码\n20270310    5583', '5583'],
  ['a message above its timestamp', '【丰巢】您的快递已到柜，取件码661204\n10:32', '661204'],
];

// prettier-ignore
const OTHER_MESSAGES = [
  ["a station's login code", '【菜鸟驿站】验证码482913，您正在登录，请勿泄露'],
  ["a courier's verification code", '【顺丰速运】您的验证码为482913，5分钟内有效'],
  ['a signed-for message', '【中通快递】您的快件78123456789012已签收，如有疑问请致电95311'],
  ['a collected message', '【丰巢】您的包裹已取出，取件码40417726已失效'],
  ['a notice with only a phone number', '【圆通快递】您的包裹已到门卫，请凭手机尾号取件，电话138-0013-8000'],
  ['a cinema code', '【猫眼】请凭取票码482913到影院自助机取票'],
];

const listCodes = (item) => [item, ...(item.additionalItems ?? [])].map(({ fields }) => fields.code);

describe('Chinese pickup notices', () => {
  for (const [title, message, ...expected] of MESSAGES) {
    it(`reads ${title} at every wrap width`, () => {
      for (let columnCount = 22; columnCount <= 50; columnCount += 1) {
        const { fields, additionalItems } = extractLayout(wrapText(message, columnCount), 'zh-CN');

        assert.deepEqual([fields.code, fields.pointName, fields.carrier], expected, `${columnCount} columns`);
        assert.equal(additionalItems, undefined);
      }
    });
  }

  for (const [title, layout, code] of SCREENS) {
    it(`reads ${title}`, () => {
      assert.deepEqual(listCodes(extractLayout(layout, 'zh-CN')), [code]);
    });
  }

  for (const [title, message] of OTHER_MESSAGES) {
    it(`finds no pickup in ${title}`, () => {
      assert.notEqual(extractLayout(wrapText(message, 34), 'zh-CN').kind, 'pickup');
    });
  }

  it('gives one item per code of a list', () => {
    const item = extractLayout('【菜鸟驿站】3个包裹已到东门店，取件码1-2-3011、1-2-3012、5-1-0087', 'zh-CN');

    assert.deepEqual(listCodes(item), ['1-2-3011', '1-2-3012', '5-1-0087']);
  });

  it('gives each message of a thread its own point', () => {
    const item = extractLayout(
      '【丰巢】凭661204到南门丰巢柜取件\n【中通快递】包裹已到北门驿站，取件码4-2-1180',
      'zh-CN',
    );

    assert.deepEqual(
      [item.fields.pointName, item.additionalItems[0].fields.pointName],
      ['南门丰巢柜', '北门驿站'],
    );
  });

  it('gives each code of an app list the station above it', () => {
    const item = extractLayout('我的包裹\n\n青年路驿站\n\n# 7-3-2045\n\n东湖超市\n\n# 1-1-0932', 'zh-CN');

    assert.deepEqual(
      [item.fields.pointName, item.additionalItems[0].fields.pointName],
      ['青年路驿站', '东湖超市'],
    );
  });

  it("prefers a station's name to a generic arrival", () => {
    const item = extractLayout('取件码 4-1-2207\n\n兔喜超市河西店\n\n快件已到达自提点，请及时领取', 'zh-CN');

    assert.equal(item.fields.pointName, '兔喜超市河西店');
  });

  it('skips the login code in a thread', () => {
    const item = extractLayout('【菜鸟】验证码482913，用于登录\n\n【菜鸟】凭3-1-2207到东门驿站取件', 'zh-CN');

    assert.deepEqual(listCodes(item), ['3-1-2207']);
  });

  it('flags a shelf code that no word supports', () => {
    assert.deepEqual(extractLayout('# 12-4-6031', 'zh-CN').uncertainFields, ['code']);
  });

  it('flags a hyphen that was read as a character', () => {
    const { fields, uncertainFields } = extractLayout('取件码8一2-3011', 'zh-CN');

    assert.deepEqual([fields.code, uncertainFields], ['8-2-3011', ['code']]);
  });
});
