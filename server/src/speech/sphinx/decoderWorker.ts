import { serveTasks } from '../../worker/serveTasks';
import { SphinxDecoder } from './SphinxDecoder';

let decoder: SphinxDecoder | undefined;

// Loading inside a call turns a missing library into a rejected call, not a stack trace on stderr.
function getDecoder(): SphinxDecoder {
  decoder ??= new SphinxDecoder();
  return decoder;
}

serveTasks({
  reset: () => getDecoder().reset(),
  acceptAudio: (pcm: Uint8Array) => getDecoder().acceptAudio(pcm),
  finish: () => getDecoder().finish(),
});
