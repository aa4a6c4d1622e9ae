import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createMemorySource } from '../../../../test/fakes/createFakeBackupFiles';
import { BackupError } from '../../../domain/backup/BackupError';
import { openArchive, writeArchive } from '../archive';

const PHOTO_URI = 'photos/door.jpg';
const PHOTO_BYTES = strToU8('JPEG content of the door photo');
const PLACE = { id: 'place', name: '药房 💊', radiusM: 150, photoUri: PHOTO_URI };

function buildDocument(places = [PLACE]) {
  return {
    exportedAt: '2027-03-10T08:00:00.000Z',
    collections: { countdowns: [], countdownTypes: [], reminders: [], places, pickups: [] },
  };
}

function buildZip(document, otherEntries = {}) {
  return zipSync({ 'snapdue.json': strToU8(JSON.stringify({ version: 1, ...document })), ...otherEntries });
}

async function exportArchive(photoBytes = PHOTO_BYTES) {
  const chunks = [];
  const photos = [{ photoUri: PHOTO_URI, readBytes: async () => photoBytes }];
  await writeArchive(
    { document: buildDocument(), photos },
    async (chunk) => void chunks.push(chunk),
    jest.fn(),
  );
  return Buffer.concat(chunks);
}

async function readArchive(bytes) {
  const { document, photos } = await openArchive(createMemorySource(bytes));
  const photoEntries = photos.map(async (photo) => [photo.photoUri, [...(await photo.readBytes())]]);
  return { document, photos: Object.fromEntries(await Promise.all(photoEntries)) };
}

function setDeclaredSize(zipBytes, byteCount) {
  const bytes = Buffer.from(zipBytes);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('writeArchive', () => {
  it('writes a standard zip file', async () => {
    const entries = unzipSync(await exportArchive());

    expect(JSON.parse(strFromU8(entries['snapdue.json']))).toEqual({ version: 1, ...buildDocument() });
    expect([...entries[PHOTO_URI]]).toEqual([...PHOTO_BYTES]);
  });

  it('writes each photo before it reads the next', async () => {
    const events = [];
    const photos = ['a', 'b', 'c'].map((name) => ({
      photoUri: `photos/${name}.jpg`,
      readBytes: async () => {
        events.push('read');
        return new Uint8Array(5000);
      },
    }));
    const writeChunk = async (chunk) => void (chunk.length === 5000 && events.push('write'));

    await writeArchive({ document: buildDocument(), photos }, writeChunk, jest.fn());

    expect(events).toEqual(['read', 'write', 'read', 'write', 'read', 'write']);
  });

  it('refuses a photo that an import would refuse', async () => {
    await expect(exportArchive(new Uint8Array(20_000_001))).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

describe('openArchive', () => {
  const expectedContent = { document: buildDocument(), photos: { [PHOTO_URI]: [...PHOTO_BYTES] } };

  it('reads back what was exported', async () => {
    expect(await readArchive(await exportArchive())).toMatchObject(expectedContent);
  });

  it('reads an archive that another tool has recompressed', async () => {
    const bytes = buildZip(buildDocument(), { [PHOTO_URI]: PHOTO_BYTES });

    expect(await readArchive(bytes)).toMatchObject(expectedContent);
  });

  it('reads a photo whose bytes contain zip signatures', async () => {
    const photoBytes = strToU8(['PK\x07\x08', 'PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06'].join('x'.repeat(50)));

    const { photos } = await readArchive(await exportArchive(photoBytes));

    expect(photos[PHOTO_URI]).toEqual([...photoBytes]);
  });

  it('reads no photo until it is requested', async () => {
    const source = createMemorySource(await exportArchive(new Uint8Array(1_000_000)));
    const readRange = jest.spyOn(source, 'readRange');

    await openArchive(source);

    expect(readRange.mock.calls.reduce((sum, [, byteCount]) => sum + byteCount, 0)).toBeLessThan(70_000);
  });

  it('ignores the entries that no record references', async () => {
    const entries = { '../outside.jpg': PHOTO_BYTES, 'photos/../../outside.jpg': PHOTO_BYTES };

    expect((await readArchive(buildZip(buildDocument(), entries))).photos).toEqual({});
  });

  it.each(['../a.jpg', 'photos/../a.jpg', '/photos/a.jpg', 'photos/..%2Fa.jpg', 'photos\\..\\a.jpg'])(
    'refuses a record with the photoUri %s',
    async (photoUri) => {
      const bytes = buildZip(buildDocument([{ ...PLACE, photoUri }]), { [photoUri]: PHOTO_BYTES });

      await expect(readArchive(bytes)).rejects.toMatchObject({ code: 'damaged' });
    },
  );

  it.each([
    ['an empty file', 'notBackup', new Uint8Array()],
    ['a file that is not a zip', 'notBackup', PHOTO_BYTES],
    ["another app's zip", 'notBackup', zipSync({ 'readme.txt': PHOTO_BYTES })],
    ['a truncated zip', 'damaged', buildZip(buildDocument()).subarray(0, 150)],
    ['truncated JSON', 'damaged', zipSync({ 'snapdue.json': strToU8('{"version":1,') })],
    ['one invalid record', 'damaged', buildZip(buildDocument([PLACE, { id: 'other' }]))],
    ['a duplicate id', 'damaged', buildZip(buildDocument([PLACE, PLACE]))],
    [
      'a record too long to store',
      'damaged',
      buildZip(buildDocument([{ ...PLACE, hours: 'x'.repeat(7e5) }])),
    ],
    ['an entry larger than it declares', 'damaged', setDeclaredSize(buildZip(buildDocument()), 10)],
    ['an entry over the size limit', 'tooLarge', setDeclaredSize(buildZip(buildDocument()), 50_000_001)],
    ['a newer version', 'newerVersion', buildZip({ version: 2 })],
  ])('refuses %s as %s', async (_, code, bytes) => {
    await expect(readArchive(bytes)).rejects.toMatchObject({ code });
  });

  it('refuses a file over 2 GB without reading it', async () => {
    const source = { byteCount: 2_000_000_001, readRange: jest.fn(), close: jest.fn() };

    await expect(openArchive(source)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(source.readRange).not.toHaveBeenCalled();
  });

  it('never returns altered content when one byte of the file is corrupt', async () => {
    const archiveBytes = await exportArchive();
    const offsetArbitrary = fc.nat(archiveBytes.length - 1);
    const property = fc.asyncProperty(
      offsetArbitrary,
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const bytes = Buffer.from(archiveBytes);
        bytes[offset] ^= mask;

        const result = await readArchive(bytes).catch((error) => error);

        if (result instanceof BackupError) return;
        expect(result.document).toMatchObject(expectedContent.document);
        expect(expectedContent.photos).toMatchObject(result.photos);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
