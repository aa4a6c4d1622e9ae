import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildPage, extractLayout } from '../../__tests__/buildPage';
import extractCountdown from '../../scenes/countdown';

const CONTEXT = { locale: 'en-US', capturedAt: '2027-03-10T10:00' };

export function testDoubtfulDurations(cases) {
  for (const [title, layout, durationSec] of cases) {
    it(`flags ${title}`, () => {
      const { fields, uncertainFields } = extractLayout(layout);

      assert.deepEqual([fields.durationSec, uncertainFields], [durationSec, ['durationSec']]);
    });
  }
}

export function testPagesWithoutCountdown(cases) {
  for (const [title, layout] of cases) {
    it(`finds no countdown in ${title}`, () => {
      assert.equal(extractCountdown(buildPage(layout), CONTEXT), undefined);
    });
  }
}
