import assert from 'node:assert/strict';
import { it } from 'node:test';
import { ApiError } from '../../ApiError';
import { isSupported, selectExtraction } from '../selectExtraction';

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

for (const [title, extraction, expected] of [
  ['a high score without doubt', buildExtraction(0.9), true],
  ['a high score with an uncertain title', buildExtraction(0.9, ['title']), true],
  ['a high score with an uncertain date', buildExtraction(0.9, ['date']), false],
  ['a labelled value alone', buildExtraction(0.6), false],
]) {
  it(`${expected ? 'counts' : 'does not count'} ${title} as supported`, () => {
    assert.equal(isSupported(extraction), expected);
  });
}
