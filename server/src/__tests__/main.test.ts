import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { buildForm } from './testApp';

const MAIN_PATH = fileURLToPath(new URL('../main.ts', import.meta.url));

/** Starts the real server as the leader of a process group, as a service manager does. */
function spawnServer(t, env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    env: { PATH: process.env.PATH, PORT: '0', OCR_PROCESS_COUNT: '1', SPEECH_DECODER_COUNT: '1', ...env },
    detached: true,
  });
  t.after(() => child.kill('SIGKILL'));
  const server = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (server.output += chunk));
  return server;
}

async function waitForOutput(server, pattern) {
  while (!pattern.test(server.output)) {
    assert.equal(server.child.exitCode, null, server.output);
    await Promise.race([once(server.child.stdout, 'data'), server.closed]);
  }
  return pattern.exec(server.output);
}

async function postParcelNotice(server) {
  const [, url] = await waitForOutput(server, /listening at (http:[^"]+)/);
  return fetch(`${url}/recognize?user=alex`, { method: 'POST', body: buildForm() });
}

it('exits with 1 and names an invalid setting', async (t) => {
  const server = spawnServer(t, { PORT: 'eighty' });

  assert.deepEqual(await server.closed, [1, null]);
  assert.match(server.output, /PORT=eighty/);
});

it('finishes the request in progress and exits with 0 on SIGTERM', async (t) => {
  const server = spawnServer(t);
  const request = postParcelNotice(server);
  await waitForOutput(server, /incoming request/);

  process.kill(-server.child.pid, 'SIGTERM');

  const response = await request;
  assert.equal((await response.json()).fields.code, 'A-4821');
  assert.equal(response.headers.get('connection'), 'close');
  assert.deepEqual(await server.closed, [0, null]);
});

it('keeps draining when the signal is repeated', async (t) => {
  const server = spawnServer(t);
  const request = postParcelNotice(server);
  await waitForOutput(server, /incoming request/);

  server.child.kill('SIGINT');
  await delay(100);
  server.child.kill('SIGINT');

  assert.equal((await request).status, 200);
});

it('logs a request without its client address, query, file name or text', async (t) => {
  const server = spawnServer(t);

  await postParcelNotice(server);

  const [requestLog] = await waitForOutput(server, /"reqId".*request completed/s);
  assert.match(requestLog, /"url":"\/recognize"/);
  assert.doesNotMatch(requestLog, /127\.0\.0\.1|alex|photo\.jpg|A-4821|Elm/);
});
