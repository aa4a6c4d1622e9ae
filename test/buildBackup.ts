import { strToU8, zipSync } from 'fflate';

/** Returns the bytes of a backup file. `photos` maps each entry name to its bytes, which are stored as they are. */
export function buildBackup({ records = {}, photos = {}, version = 1 } = {}) {
  const collections = {
    countdowns: [],
    countdownTypes: [],
    reminders: [],
    places: [],
    pickups: [],
    ...records,
  };
  const document = { version, exportedAt: '2027-03-08T12:00:00.000Z', collections };
  return zipSync({ 'snapdue.json': strToU8(JSON.stringify(document)), ...photos }, { level: 0 });
}
