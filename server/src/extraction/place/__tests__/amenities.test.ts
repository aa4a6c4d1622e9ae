import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildPage, extractLayout } from '../../__tests__/buildPage';
import extractPlace from '../../scenes/place';

// Title, layout, name, features.
// prettier-ignore
const SIGNS = [
  ['a list under a heading', '# Oak Lodge\nAmenities\nFree parking\nSwimming pool', 'Oak Lodge', 'Free parking, Swimming pool'],
  ['a greeting', '# Welcome to Fern Park\nPicnic area\nToilets\nPlayground', 'Fern Park', 'Picnic area, Toilets, Playground'],
  ['bullets', 'Dune Campsite\n• Hot showers\n• Laundry\n• Drinking water', 'Dune Campsite', 'Hot showers, Laundry, Drinking water'],
  ['a comma-separated line', '# The Red Lion\nBeer garden, live music, dog friendly', 'The Red Lion', 'Beer garden, live music, dog friendly'],
  ['two columns', '# Metro Suites\nGym        Sauna\nLockers    Showers', 'Metro Suites', 'Gym, Sauna, Lockers, Showers'],
  ['capitals', '# PINE REST AREA\nRESTROOMS\nEV CHARGING\nATM', 'Pine Rest Area', 'Restrooms, EV Charging, ATM'],
  ['a sign without a name', 'FREE WIFI\nOUTDOOR SEATING', undefined, 'Free Wi-Fi, Outdoor Seating'],
  ['a name that is also an amenity', '# Juniper Cafe\nFree Wi-Fi\nPower outlets', 'Juniper Cafe', 'Free Wi-Fi, Power outlets'],
  ['a prohibition among the amenities', '# Mill Beach\nShowers\nFirst aid\nNo camping', 'Mill Beach', 'Showers, First aid'],
  ['access features', '# Town Hall\nStep-free access\nHearing loop\nAccessible toilet', 'Town Hall', 'Step-free access, Hearing loop, Accessible toilet'],
  ['features after a colon', '# Bay Marina\nFacilities: boat ramp, showers', 'Bay Marina', 'boat ramp, showers'],
  ['features between bars', '# Noodle Bar\nDine in | Takeaway | Cards accepted', 'Noodle Bar', 'Dine in, Takeaway, Cards accepted'],
  ['a phone number', '# Elm Motel\nAir conditioning\nPet friendly\nTel 555 0130', 'Elm Motel', 'Air conditioning, Pet friendly'],
  ['a name before the heading', 'Westgate Library services\nPrinting\nStudy rooms', 'Westgate Library', 'Printing, Study rooms'],
  ['a repeated feature', '# Hill Garage\nCar wash\nToilets\nToilets', 'Hill Garage', 'Car wash, Toilets'],
  ['a Chinese list', '# 青禾书店\n免费WiFi\n母婴室\n充电插座', '青禾书店', '免费Wi-Fi、母婴室、充电插座'],
  ['a Chinese sentence', '# 爱心驿家\n本站提供：饮用水、微波炉、医药箱', '爱心驿家', '饮用水、微波炉、医药箱'],
  ['a Chinese grid', '# 云山服务区\n加油      餐厅\n卫生间    便利店', '云山服务区', '加油、餐厅、卫生间、便利店'],
  ['a Chinese greeting', '欢迎光临悦来酒店\n健身房\n游泳池\n免费停车', '悦来酒店', '健身房、游泳池、免费停车'],
  ['a Chinese prohibition', '# 湖滨公园\n洗手间\n儿童乐园\n禁止停车', '湖滨公园', '洗手间、儿童乐园'],
];

// prettier-ignore
const OTHER_PAGES = [
  ['a door sign', 'TOILETS'],
  ['a list of prohibitions', 'No parking\nNo camping\nNo barbecue'],
  ['a hotel bill', 'Invoice\nRestaurant\nLaundry\nSpa\nTotal 84.00'],
];

describe('amenity signs', () => {
  for (const [title, layout, name, features] of SIGNS) {
    it(`reads ${title}`, () => {
      const { kind, fields } = extractLayout(layout);

      assert.deepEqual(
        [kind, fields.name, fields.features, fields.hours],
        ['place', name, features, undefined],
      );
    });
  }

  for (const [title, layout] of OTHER_PAGES) {
    it(`finds no place in ${title}`, () => {
      assert.equal(extractPlace(buildPage(layout)), undefined);
    });
  }
});
