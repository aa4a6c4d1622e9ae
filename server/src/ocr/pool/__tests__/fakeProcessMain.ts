// An OCR process with tasks that report their process, fail, hang or crash.
const tasks = {
  getPid: () => process.send({ result: process.pid }),
  fail: () => process.send({ error: new RangeError('task failed') }),
  crash: () => process.kill(process.pid, 'SIGKILL'),
  hang: () => process.kill(process.pid, 'SIGSTOP'),
  sleep: (durationMs) => setTimeout(tasks.getPid, durationMs),
};

process.on('message', ({ name, args }) => tasks[name](...args));
process.send({ result: 'ready' });
