import { buildApp } from './buildApp';
import { ProcessPool } from './ocr/pool/ProcessPool';
import { createPhotoRecognizer } from './recognition/createPhotoRecognizer';
import { parseSettings } from './settings';
import { createSpeechEngine } from './speech/createSpeechEngine';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const [ocrPool, speechEngine] = await Promise.all([
    ProcessPool.start({ maxProcessCount: settings.OCR_PROCESS_COUNT }),
    createSpeechEngine({ voskUrl: settings.VOSK_URL, decoderCount: settings.SPEECH_DECODER_COUNT }),
  ]);
  const app = await buildApp(settings, { photoRecognizer: createPhotoRecognizer(ocrPool), speechEngine });
  if (speechEngine.unavailableReason) app.log.warn(speechEngine.unavailableReason);

  // npm forwards a signal that the whole process group has received, so a second one must not end the drain.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
