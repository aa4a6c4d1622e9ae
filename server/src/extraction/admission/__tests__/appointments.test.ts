import { itReads } from '../../__tests__/itReads';

itReads(
  'a dental card',
  'en-GB',
  `
  RIVERSIDE DENTAL
  Your next appointment is
  Date: 23/03/27    Time: 2.40pm
  Please give 24 hours notice to cancel`,
  {
    title: 'Appointment: Riverside Dental',
    date: '2027-03-23',
    time: '14:40',
    placeName: 'Riverside Dental',
  },
);

itReads(
  'values above their captions',
  'en-US',
  `
  Oak Street Clinic
  has an appointment on
  April 6      9:15 AM
  DATE         TIME`,
  { date: '2027-04-06', time: '09:15' },
);

itReads(
  'a message whose date wraps',
  'en-GB',
  `
  Reminder: you have an appointment on Monday 15
  March at 10:30 with Dr Shah at Park Lane Surgery.
  Reply CANCEL if you cannot attend.`,
  { title: 'Appointment: Park Lane Surgery', date: '2027-03-15', time: '10:30', note: 'With Dr Shah' },
);

itReads(
  'a letter past its own date and the birth date',
  'en-GB',
  `
  St Mary's Hospital
  8 March 2027
  Date of birth: 14/06/1984
  An appointment has been made for you:
  Date: Tuesday 20 April 2027
  Time: 11:10`,
  { date: '2027-04-20', time: '11:10' },
);

itReads(
  'the appointment time, not the arrival time',
  'en-US',
  `
  Lakeside Medical Group
  Please arrive by 2:15 PM
  Appointment: 03/18/2027 2:30 PM`,
  { time: '14:30' },
);

itReads(
  'the appointment time, not the office hours',
  'en-US',
  `
  Bright Smiles Dentistry
  Office hours 8:00 AM - 5:00 PM

  Next appointment
  Thu 3/25 at 3:00 PM`,
  { date: '2027-03-25', time: '15:00' },
);

itReads(
  'an afternoon time without a meridiem, flagged',
  'en-US',
  `
  Shear Style Salon
  Your appointment
  Date 3/19    Time 3:45`,
  { time: '15:45', uncertainFields: ['time'] },
);

itReads(
  'a morning time without a meridiem',
  'en-AU',
  `
  Bondi Vets
  Appointment for Milo
  7/4/2027   9:20`,
  { date: '2027-04-07', time: '09:20' },
);

itReads(
  '"tomorrow", flagged because the message may be older',
  'en-US',
  'Your appointment is tomorrow at 4pm. Reply C to confirm.',
  { date: '2027-03-11', time: '16:00', uncertainFields: ['date'] },
);

itReads(
  'a bare weekday as its next occurrence',
  'en-GB',
  'You are booked in for Friday at 9am with our hygienist.',
  { date: '2027-03-12', time: '09:00', uncertainFields: ['date'] },
);

itReads(
  'the new time of a moved appointment',
  'en-US',
  'Your visit with Dr. Alvarez has been rescheduled to March 24 at 1:00 PM.',
  { date: '2027-03-24', time: '13:00' },
);

itReads(
  'a restaurant reservation',
  'en-US',
  `
  Olive Tree Restaurant
  Reservation confirmed
  Table for 4   Sat, Mar 13   7:45 PM`,
  { date: '2027-03-13', time: '19:45' },
);

itReads('an interview', 'en-GB', 'Your interview is on the 17th of March 2027 at 14:00.', {
  date: '2027-03-17',
  time: '14:00',
});

itReads(
  'a card without a time as all day',
  'en-GB',
  `
  Clearview Opticians
  Next check-up: 8 Sept 2027`,
  { date: '2027-09-08', time: undefined, uncertainFields: ['time'] },
);

itReads(
  'an ambiguous date in Canada, flagged',
  'en-CA',
  `
  Maple Clinic
  Appointment 04/05/2027 10:00 AM`,
  { date: '2027-04-05', uncertainFields: ['date'] },
);

itReads(
  'misread digits',
  'en-US',
  `
  Northgate Clinic
  Appointrnent with Dr. Wu
  O3/3O/2O27 1lam`,
  { date: '2027-03-30', time: '11:00' },
);

itReads(
  'a Chinese registration slip',
  'zh-CN',
  `
  市第一人民医院
  预约挂号单
  科室:心内科    医生:李明
  就诊时间:2027-03-16 09:30-10:00
  打印时间:2027-03-10 08:12`,
  { title: '预约：市第一人民医院', date: '2027-03-16', time: '09:30', note: '科室 心内科 · 医生 李明' },
);

itReads(
  'a Chinese confirmation message',
  'zh-CN',
  `
  【华西口腔医院】您已成功预约3月18日下午
  2:30的牙周科门诊,请提前15分钟取号。`,
  { date: '2027-03-18', time: '14:30', placeName: '华西口腔医院' },
);

itReads(
  'a Taiwanese follow-up slip',
  'zh-TW',
  `
  仁愛診所 回診單
  回診日期:116年04月12日 上午10:15`,
  { date: '2027-04-12', time: '10:15' },
);

itReads(
  'a vaccination booking',
  'zh-CN',
  `
  城东社区卫生服务中心
  下次接种时间
  2027年4月9日 8时30分`,
  { date: '2027-04-09', time: '08:30' },
);
