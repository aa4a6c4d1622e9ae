import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, it } from 'node:test';
import { ApiError } from '../ApiError';
import { buildTestApp, postForm } from './testApp';

const PREVIEW_ORIGIN = 'http://localhost:8081';

async function listStatusCodes(app, optionsList) {
  const statusCodes = [];
  for (const options of optionsList) statusCodes.push((await postForm(app, undefined, options)).statusCode);
  return statusCodes;
}

it('names the speech engine in GET /health', async (t) => {
  const response = await (await buildTestApp(t)).inject('/health');

  assert.deepEqual([response.statusCode, response.json()], [200, { status: 'ok', speechEngine: 'none' }]);
});

describe('errors', () => {
  it('answers an unknown route with not_found', async (t) => {
    const response = await (await buildTestApp(t)).inject('/photos');

    assert.deepEqual([response.statusCode, response.json().error.code], [404, 'not_found']);
  });

  it('names the cause when a proxy drops the upgrade of /transcribe', async (t) => {
    const response = await (await buildTestApp(t)).inject('/transcribe');

    assert.deepEqual([response.statusCode, response.json().error.code], [400, 'not_websocket']);
  });

  it('answers a malformed URL with invalid_request', async (t) => {
    const response = await (await buildTestApp(t)).inject('/%zz');

    assert.deepEqual([response.statusCode, response.json().error.code], [400, 'invalid_request']);
  });

  it('answers busy with 503 and Retry-After', async (t) => {
    const app = await buildTestApp(t, { recognize: () => Promise.reject(new ApiError('busy', 'full')) });

    const response = await postForm(app);

    assert.deepEqual([response.statusCode, response.headers['retry-after']], [503, '10']);
  });

  it('keeps the message of an unexpected error from the client', async (t) => {
    const app = await buildTestApp(t, { recognize: () => Promise.reject(new Error('/srv/model.onnx')) });

    const response = await postForm(app);

    assert.equal(response.statusCode, 500);
    assert.deepEqual(response.json(), {
      error: { code: 'internal_error', message: 'The request failed on the server' },
    });
  });
});

describe('rate limit', () => {
  const env = { RATE_LIMIT_PER_MINUTE: '1' };
  const forwardedClients = ['192.0.2.1', '192.0.2.2'].map((address) => ({
    headers: { 'x-forwarded-for': address },
  }));

  it('answers a client over the limit with 429 and Retry-After', async (t) => {
    const app = await buildTestApp(t, { env });
    await postForm(app);

    const response = await postForm(app);

    assert.deepEqual([response.statusCode, response.json().error.code], [429, 'rate_limited']);
    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  it('counts each client separately', async (t) => {
    const clients = [{ remoteAddress: '192.0.2.1' }, { remoteAddress: '192.0.2.2' }];

    assert.deepEqual(await listStatusCodes(await buildTestApp(t, { env }), clients), [200, 200]);
  });

  it('ignores X-Forwarded-For by default', async (t) => {
    assert.deepEqual(await listStatusCodes(await buildTestApp(t, { env }), forwardedClients), [200, 429]);
  });

  it('takes the client from X-Forwarded-For behind a trusted proxy', async (t) => {
    const app = await buildTestApp(t, { env: { ...env, TRUSTED_PROXIES: '127.0.0.1' } });

    assert.deepEqual(await listStatusCodes(app, forwardedClients), [200, 200]);
  });

  it('exempts GET /health', async (t) => {
    const app = await buildTestApp(t, { env });
    await app.inject('/health');

    assert.equal((await app.inject('/health')).statusCode, 200);
  });
});

describe('a stalled upload', { timeout: 20_000 }, () => {
  async function startStalledUpload(t) {
    const app = await buildTestApp(t, { clientTimeoutMs: 1000 });
    const upload = request(`${await app.listen({ host: '127.0.0.1', port: 0 })}/recognize`, {
      method: 'POST',
      headers: { 'content-type': 'multipart/form-data; boundary=x' },
    });
    upload.write('--x\r\n');
    await once(app.server, 'request');
    return { app, upload };
  }

  it('gets 408 after the client timeout', async (t) => {
    const { upload } = await startStalledUpload(t);

    const [response] = await once(upload, 'response');

    assert.equal(response.statusCode, 408);
  });

  it('is disconnected by a shutdown after the client timeout', async (t) => {
    const { app, upload } = await startStalledUpload(t);

    const [[error]] = await Promise.all([once(upload, 'error'), app.close()]);

    assert.equal(error.code, 'ECONNRESET');
  });
});

describe('cross-origin access', () => {
  async function getAllowedOrigin(t, env, origin) {
    const response = await postForm(await buildTestApp(t, { env }), undefined, { headers: { origin } });
    return response.headers['access-control-allow-origin'];
  }

  it('allows no origin by default', async (t) => {
    assert.equal(await getAllowedOrigin(t, {}, PREVIEW_ORIGIN), undefined);
  });

  it('allows a listed origin', async (t) => {
    assert.equal(
      await getAllowedOrigin(t, { ALLOWED_ORIGINS: PREVIEW_ORIGIN }, PREVIEW_ORIGIN),
      PREVIEW_ORIGIN,
    );
  });

  it('allows no origin besides the listed ones', async (t) => {
    assert.equal(
      await getAllowedOrigin(t, { ALLOWED_ORIGINS: PREVIEW_ORIGIN }, 'http://localhost:3000'),
      undefined,
    );
  });
});
