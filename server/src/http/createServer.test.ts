import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {PassThrough} from 'node:stream';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import sharp from 'sharp';
import {parseSettings} from '../settings';
import {createServer} from './createServer';

const BOX = {label: 'vent', confidence: 0.8, x: 0.4, y: 0.1, w: 0.2, h: 0.15};

const jpeg = await sharp({
  create: {width: 64, height: 48, channels: 3, background: 'white'},
})
  .jpeg()
  .toBuffer();

const createTestServer = (
  environment = {},
  analyze = async () => [BOX],
  logStream = new PassThrough().resume(),
) =>
  createServer(
    parseSettings(environment),
    {analyze, close: async () => {}},
    logStream,
  );

const postFrame = (server, overrides = {}) =>
  server.inject({
    method: 'POST',
    url: '/analyze',
    headers: {'content-type': 'image/jpeg'},
    payload: jpeg,
    ...overrides,
  });

/** Emits `start` for each frame, and finishes the frames on `finish`. */
const createBlockingAnalysis = () => {
  const events = new EventEmitter();
  const analyze = async (_, signal) => {
    const finished = once(events, 'finish');
    events.emit('start', signal);
    await finished;
    return [];
  };
  return {events, analyze};
};

test("POST /analyze returns the analyzer's boxes", async () => {
  const response = await postFrame(await createTestServer());
  assert.deepEqual(response.json(), {boxes: [BOX]});
});

for (const [description, overrides, expectedStatus] of [
  ['a JPEG without a Content-Type', {headers: {}}, 200],
  ['text labelled as a JPEG', {payload: 'text'}, 415],
  ['JSON', {headers: {'content-type': 'application/json'}, payload: '{'}, 415],
  ['no body', {headers: {}, payload: undefined}, 415],
  ['a body over 2 MB', {payload: Buffer.concat([jpeg], 2_097_153)}, 413],
]) {
  test(`${description} gives ${expectedStatus}`, async () => {
    const response = await postFrame(await createTestServer(), overrides);
    assert.equal(response.statusCode, expectedStatus);
  });
}

test('a request past the rate limit gives 429 with Retry-After', async () => {
  const server = await createTestServer({RATE_LIMIT_PER_MINUTE: '1'});
  await postFrame(server);
  const {statusCode, headers} = await postFrame(server);
  assert.equal(statusCode, 429);
  assert.match(headers['retry-after'], /^\d+$/);
});

test('GET /health is exempt from the rate limit', async () => {
  const server = await createTestServer({RATE_LIMIT_PER_MINUTE: '1'});
  await server.inject('/health');
  assert.deepEqual((await server.inject('/health')).json(), {status: 'ok'});
});

for (const [description, TRUSTED_PROXIES, expectedStatus] of [
  ['separates clients behind a trusted proxy', 'loopback', 200],
  ['is ignored without TRUSTED_PROXIES', '', 429],
]) {
  test(`X-Forwarded-For ${description}`, async () => {
    const server = await createTestServer({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES,
    });
    await postFrame(server, {headers: {'x-forwarded-for': '192.0.2.1'}});
    const response = await postFrame(server, {
      headers: {'x-forwarded-for': '192.0.2.2'},
    });
    assert.equal(response.statusCode, expectedStatus);
  });
}

test('a frame past MAX_PENDING_FRAMES gives 429 with Retry-After', async () => {
  const {events, analyze} = createBlockingAnalysis();
  const server = await createTestServer({MAX_PENDING_FRAMES: '1'}, analyze);
  const firstResponse = postFrame(server).then();
  await once(events, 'start');
  const {statusCode, headers} = await postFrame(server);
  events.emit('finish');
  await firstResponse;
  assert.deepEqual([statusCode, headers['retry-after']], [429, '2']);
});

test('a refused frame frees its pending slot', async () => {
  const server = await createTestServer({MAX_PENDING_FRAMES: '1'});
  await postFrame(server, {payload: 'text'});
  assert.equal((await postFrame(server)).statusCode, 200);
});

const startBlockedRequest = async (requestOptions = {}) => {
  const {events, analyze} = createBlockingAnalysis();
  const server = await createTestServer({}, analyze);
  const url = await server.listen({host: '127.0.0.1', port: 0});
  const response = fetch(`${url}/analyze`, {
    method: 'POST',
    body: jpeg,
    ...requestOptions,
  });
  const [analysisSignal] = await once(events, 'start');
  return {server, events, response, analysisSignal};
};

test(
  'closing the server lets a pending frame finish',
  {timeout: 20_000},
  async () => {
    const {server, events, response} = await startBlockedRequest();
    const closed = server.close();
    while (server.server.listening) {
      await setImmediate();
    }
    events.emit('finish');
    assert.equal((await response).status, 200);
    await closed;
  },
);

test('a client that disconnects aborts its analysis', async context => {
  const client = new AbortController();
  const {server, response, analysisSignal} = await startBlockedRequest({
    signal: client.signal,
  });
  context.after(() => server.close());
  const aborted = once(analysisSignal, 'abort');
  client.abort();
  await Promise.allSettled([response, aborted]);
  assert.equal(analysisSignal.aborted, true);
});

test('the log of a request holds only its method, URL, status and duration', async () => {
  const logStream = new PassThrough();
  await postFrame(await createTestServer({}, undefined, logStream));
  const [start, end] = String(logStream.read())
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const commonKeys = ['level', 'time', 'pid', 'hostname', 'reqId'];
  assert.deepEqual(Object.keys(start), [...commonKeys, 'req', 'msg']);
  assert.deepEqual(start.req, {method: 'POST', url: '/analyze'});
  assert.deepEqual(Object.keys(end), [
    ...commonKeys,
    'res',
    'responseTime',
    'msg',
  ]);
  assert.deepEqual(end.res, {statusCode: 200});
});
