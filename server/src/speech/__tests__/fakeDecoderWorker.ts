import { serveTasks } from '../../worker/serveTasks';

let byteCount = 0;

// The transcript is "<process id> <bytes since the last reset>". Empty audio crashes the process.
serveTasks({
  reset() {
    byteCount = 0;
  },
  acceptAudio(pcm) {
    if (pcm.length === 0) process.kill(process.pid, 'SIGKILL');
    byteCount += pcm.length;
    return '';
  },
  finish: () => `${process.pid} ${byteCount}`,
});
