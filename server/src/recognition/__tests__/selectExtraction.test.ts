import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ApiError } from '../../ApiError';
import { isConclusive, selectExtraction } from '../selectExtraction';

const buildExtraction = (score, uncertainFields) => ({ score, response: { uncertainFields } });

/** Offers one page per extraction; returns the selected index and the number of pages requested. */
async function selectFrom(extractions, finalError) {
  let pageCount = 0;
  async function* readPages() {
    while (pageCount < extractions.length) yield pageCount++;
    if (finalError) throw finalError;
  }
  const selected = await selectExtraction(readPages(), (index) => extractions[index]);
  return { index: extractions.indexOf(selected), pageCount };
}

it('requests no further page after a labelled value', async () => {
  assert.deepEqual(await selectFrom([buildExtraction(0.6), buildExtraction(0.9)]), {
    index: 0,
    pageCount: 1,
  });
});

it('requests further pages until one settles the result', async () => {
  assert.deepEqual(await selectFrom([0, 0.3, 0.9, 1].map((score) => buildExtraction(score))), {
    index: 2,
    pageCount: 3,
  });
});

it('prefers a later page that removes an uncertain field', async () => {
  assert.deepEqual(await selectFrom([buildExtraction(0.6, ['date']), buildExtraction(0.6)]), {
    index: 1,
    pageCount: 2,
  });
});

it('keeps an earlier result that later pages do not improve', async () => {
  assert.deepEqual(await selectFrom([0.3, 0.3, 0].map((score) => buildExtraction(score))), {
    index: 0,
    pageCount: 3,
  });
});

it('returns an unsettled item when a later pass times out', async () => {
  assert.equal((await selectFrom([buildExtraction(0.3)], new ApiError('busy', 'timeout'))).index, 0);
});

it('rejects when a later pass times out and no item was found', async () => {
  await assert.rejects(selectFrom([buildExtraction(0)], new ApiError('busy', 'timeout')), { code: 'busy' });
});

const buildDueDate = (date, score = 0.9, uncertainFields = undefined) => ({
  score,
  response: { fields: { date }, uncertainFields },
});

for (const [title, extraction, reliableExtraction, expected] of [
  ['uses no doubtful line', buildDueDate('2027-03-10'), buildDueDate('2027-03-10'), true],
  ['changes without the doubtful lines', buildDueDate('2027-03-10'), buildDueDate('2027-02-24'), false],
  ['is weakly supported', buildDueDate('2027-03-10', 0.6), buildDueDate('2027-03-10', 0.6), false],
  [
    'has an uncertain field',
    buildDueDate('2027-03-10', 0.9, ['date']),
    buildDueDate('2027-03-10', 0.9, ['date']),
    false,
  ],
]) {
  it(`${expected ? 'skips' : 'needs'} second readings when the result ${title}`, () => {
    assert.equal(
      isConclusive(extraction, reliableExtraction, (page) => page),
      expected,
    );
  });
}
