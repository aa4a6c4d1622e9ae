import { press } from './app';

export async function pickBackupFile(page, bytes, buttonName = 'Import backup') {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}
