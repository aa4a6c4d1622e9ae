import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { it } from 'node:test';
import { format } from 'date-fns';
import sharp from 'sharp';
import { buildForm, buildTestApp, PICKUP, postForm, readFixture } from '../../__tests__/testApp';

const photo = readFixture('parcel-notice.jpg');
const imagePart = ['image', photo];
const createBlankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

function assertRefusal(response, statusCode, code) {
  assert.deepEqual([response.statusCode, response.json().error.code], [statusCode, code]);
}

it('returns the recognized item', async (t) => {
  const response = await postForm(await buildTestApp(t));

  assert.deepEqual([response.statusCode, response.json()], [200, PICKUP]);
});

it('takes the fields before and after the file', async (t) => {
  const recognize = t.mock.fn(async () => PICKUP);

  await postForm(await buildTestApp(t, { recognize }), [
    ['locale', 'zh-hans-cn'],
    imagePart,
    ['capturedAt', '2027-03-10T10:00'],
  ]);

  const [image, context] = recognize.mock.calls[0].arguments;
  assert.deepEqual([image, context], [photo, { locale: 'zh-Hans-CN', capturedAt: '2027-03-10T10:00' }]);
});

it("defaults to en-US and the server's clock", async (t) => {
  const recognize = t.mock.fn(async () => PICKUP);
  const startedAt = format(new Date(), "yyyy-MM-dd'T'HH:mm");

  await postForm(await buildTestApp(t, { recognize }));

  const { locale, capturedAt } = recognize.mock.calls[0].arguments[1];
  assert.equal(locale, 'en-US');
  assert.ok(capturedAt >= startedAt);
});

const REFUSED_FORMS = [
  ['a form without a file', [['locale', 'en-GB']], 400, 'image_missing'],
  ['an empty file', [['image', Buffer.alloc(0)]], 400, 'image_empty'],
  ['a JPEG that ends inside its header', [['image', photo.subarray(0, 40)]], 400, 'image_corrupt'],
  ['a text file', [['image', Buffer.from('Your code is A-4821')]], 415, 'unsupported_image_type'],
  [
    'an SVG',
    [['image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')]],
    415,
    'unsupported_image_type',
  ],
  ['a GIF', [['image', await createBlankImage(9, 9).gif().toBuffer()]], 415, 'unsupported_image_type'],
  [
    'a file of 15 MB and one byte',
    [['image', Buffer.concat([photo], 15 * 2 ** 20 + 1)]],
    413,
    'file_too_large',
  ],
  [
    'an image over 64 MP',
    [['image', await createBlankImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer()]],
    413,
    'too_many_pixels',
  ],
  ['two files', [imagePart, imagePart], 413, 'too_many_parts'],
  ['a POSIX locale name', [imagePart, ['locale', 'en_GB']], 400, 'invalid_locale'],
  ['a capturedAt in UTC', [imagePart, ['capturedAt', '2027-03-10T10:00Z']], 400, 'invalid_captured_at'],
  [
    'a capturedAt on 30 February',
    [imagePart, ['capturedAt', '2027-02-30T10:00']],
    400,
    'invalid_captured_at',
  ],
];

for (const [description, parts, statusCode, code] of REFUSED_FORMS) {
  it(`refuses ${description} with ${code}`, async (t) => {
    assertRefusal(await postForm(await buildTestApp(t), parts), statusCode, code);
  });
}

const REFUSED_BODIES = [
  ['a JSON body', 'application/json', '{}', 415, 'not_multipart'],
  ['no body', undefined, undefined, 415, 'not_multipart'],
  ['a multipart type without a boundary', 'multipart/form-data', 'x', 400, 'invalid_request'],
  [
    'a multipart body that ends early',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nabc',
    400,
    'invalid_request',
  ],
];

for (const [description, contentType, payload, statusCode, code] of REFUSED_BODIES) {
  it(`refuses ${description} with ${code}`, async (t) => {
    const headers = contentType && { 'content-type': contentType };

    assertRefusal(await postForm(await buildTestApp(t), [], { headers, payload }), statusCode, code);
  });
}

it('aborts the recognition when the client disconnects', async (t) => {
  const events = new EventEmitter();
  const recognize = (_image, _context, signal) => {
    events.emit('start', signal);
    return once(signal, 'abort');
  };
  const url = await (await buildTestApp(t, { recognize })).listen({ host: '127.0.0.1', port: 0 });
  const client = new AbortController();
  const request = fetch(`${url}/recognize`, { method: 'POST', body: buildForm(), signal: client.signal });
  const [signal] = await once(events, 'start');

  client.abort();

  await Promise.all([assert.rejects(request), once(signal, 'abort')]);
  assert.equal(signal.reason.message, 'The client disconnected');
});
