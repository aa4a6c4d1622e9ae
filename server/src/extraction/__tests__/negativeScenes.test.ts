import assert from 'node:assert/strict';
import { it } from 'node:test';
import { extractLayout } from './buildPage';

const LAYOUTS: Record<string, string> = {
  'a supermarket receipt':
    'FRESHWAY\nMilk   1.20\nBread   0.95\nSubtotal   2.15\nVISA   2.15\n03/09/2027 18:22',
  'a receipt with a returns deadline':
    'Receipt\nTotal $24.99\nChange due $0.01\n03/10/27 09:14\nReturn by 04/09/27',
  'a receipt with a survey deadline': 'Cashier: Ann\nTotal 8.40\n03/10/2027 08:02\nOffer expires 03/17/2027',
  'a restaurant receipt with a balance':
    'Table 4   03/09/2027 20:41\nSubtotal 41.00\nAmount due 44.28\nCard payment 44.28',
  'an invoice stamped as paid': 'INVOICE\nDue date 03/20/2027\nTotal $90.00\nPAID',
  'an invoice with nothing left to pay': 'INVOICE\nDue date 03/20/2027\nTotal $90.00\nBalance due $0.00',
  'a Chinese payment confirmation': '缴费成功\n电费 128.00元\n缴费时间 2027-03-09 12:30',
  'a Chinese receipt': '永辉超市 小票\n牛奶 12.50\n合计 12.50\n2027-03-09 19:02 收银员 008',
  'a Chinese taxi receipt':
    '出租汽车发票\n车号 B-T2291\n日期 2027-03-09\n上车 18:02\n下车 18:31\n金额 42.00元',
  'an electricity meter': 'SINGLE PHASE METER\n04512.7 kWh\n230V 50Hz   2019\nNo. 21 03 28 4471',
  'a water meter': '00231 m3\nQ3 2.5 R160\n23-04-118822',
  'a street sign': '# MAY STREET\nCity of Westminster W1',
  'a road sign with distances': 'Airport 12\nTrain station 3\nBus lane',
  'a login code': 'Your verification code is 150327. It expires in 10 minutes.',
  'a Chinese login code': '【某银行】验证码 270315,有效期5分钟,请勿泄露。',
  'a delivered message': 'Your parcel was delivered on 9 March at 14:02.',
  'a bank card': 'VISA DEBIT\n4000 1234 5678 9010\nEXPIRES END 08/29',
  'a driving licence': 'DRIVER LICENSE\nDOB 04/12/1990\nEXP 04/12/2030',
  'a nutrition table': 'Nutrition Facts\nServing size 1/2 cup\nCalories 120\nSodium 10.25 mg\n% Daily Value',
  'a production date without a shelf life': '生产日期:2027年01月05日\n合格',
  'a packet whose stamp is out of sight': 'Oat Biscuits\nBest before: see base\nNet weight 300g',
  'a news article': 'The council met on 3 March 2027 at 7pm and\nagreed to take the bus plan forward.',
  'a lock screen': '# 10:00\nWednesday 10 March',
  'a medicine box without directions or a date': 'Ibuprofen 200mg\n16 tablets\nKeep out of reach of children',
  'a dated road notice': '# ROAD CLOSED\n04/15/2027',
  'the end of a sale': 'SALE ENDS 03/31/2027',
  'a dated Chinese notice': '停电通知\n2027年4月15日',
  'an offer that expires': 'Offer expires 04/30/2027\n20% off shoes',
  'an advert for tablet computers': 'Take one tablet home today!\nDaily deals on tablets',
  "an app's list of collected parcels": '已取快递\n\n3-2-4410\n菜鸟驿站',
  'a business card': 'Dr. Lena Ortiz\nFamily Dentistry\nCall 555-0142 for an appointment',
};

for (const [title, layout] of Object.entries(LAYOUTS)) {
  it(`proposes nothing for ${title}`, () => {
    assert.equal(extractLayout(layout).kind, 'none');
  });
}
