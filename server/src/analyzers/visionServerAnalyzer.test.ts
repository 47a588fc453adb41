import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';
import {createVisionServerAnalyzer} from './visionServerAnalyzer';

const IMAGE = {width: 200, height: 100, pixels: new Uint8Array(60_000)};
const CLOCK = {label: 'clock', confidence: 0.9, box: [250, 500, 750, 1000]};
const EXPECTED_CLOCK = {
  label: 'clock',
  confidence: 0.9,
  x: 0.25,
  y: 0.5,
  w: 0.5,
  h: 0.5,
};

const replyWithStatus = (status, body, headers) => response =>
  response.writeHead(status, headers).end(JSON.stringify(body));

/** The chat completion that llama.cpp's server and vLLM return. */
const replyWithContent = (content, finishReason = 'stop') =>
  replyWithStatus(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: {role: 'assistant', content},
      },
    ],
  });

const replyWithObjects = (...objects) =>
  replyWithContent(JSON.stringify({objects}));

const analyzeWithMock = async (reply, options = {}) => {
  const requests = [];
  const mock = createServer(async (request, response) => {
    const {url, headers} = request;
    requests.push({url, headers, body: await json(request)});
    reply(response);
  });
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  const analyzer = createVisionServerAnalyzer({
    baseUrl: `http://127.0.0.1:${mock.address().port}/v1/`,
    model: 'test-model',
    boxFormat: 'xyxy-1000',
    timeoutMs: 20_000,
    ...options,
  });
  try {
    const boxes = await analyzer.analyze(IMAGE, new AbortController().signal);
    return {boxes, request: requests[0]};
  } finally {
    mock.close().closeAllConnections();
  }
};

test('the request is a schema-constrained chat completion with an inline JPEG', async () => {
  const {url, body} = (await analyzeWithMock(replyWithObjects())).request;
  assert.equal(url, '/v1/chat/completions');
  assert.equal(body.model, 'test-model');
  assert.equal(body.response_format.type, 'json_schema');
  assert.deepEqual(body.response_format.json_schema.schema.required, [
    'objects',
  ]);
  assert.match(
    body.messages[0].content[0].image_url.url,
    /^data:image\/jpeg;base64,\/9j\//,
  );
});

test('the API key is sent as a bearer token', async () => {
  const {request} = await analyzeWithMock(replyWithObjects(), {apiKey: 'key'});
  assert.equal(request.headers.authorization, 'Bearer key');
});

for (const [boxFormat, box] of [
  ['xyxy-1000', [250, 500, 750, 1000]],
  ['yxyx-1000', [500, 250, 1000, 750]],
  ['xyxy-1', [0.25, 0.5, 0.75, 1]],
  ['xyxy-pixels', [50, 50, 150, 100]],
]) {
  test(`${boxFormat} coordinates are converted to fractions`, async () => {
    const {boxes} = await analyzeWithMock(replyWithObjects({...CLOCK, box}), {
      boxFormat,
    });
    assert.deepEqual(boxes, [EXPECTED_CLOCK]);
  });
}

for (const [description, objects] of [
  ['a box past the edge is clipped', [{...CLOCK, box: [250, 500, 750, 1200]}]],
  ['swapped corners are reordered', [{...CLOCK, box: [750, 1000, 250, 500]}]],
  ['a repeated object gets one box', [CLOCK, CLOCK]],
  [
    'a box below confidence 0.3 is dropped',
    [CLOCK, {label: 'vent', confidence: 0.2, box: [0, 0, 99, 99]}],
  ],
]) {
  test(description, async () => {
    const {boxes} = await analyzeWithMock(replyWithObjects(...objects));
    assert.deepEqual(boxes, [EXPECTED_CLOCK]);
  });
}

for (const [description, reply] of [
  ['prose', replyWithContent('I see a clock.')],
  ['output cut at max_tokens', replyWithContent('{"objects": [{"la', 'length')],
  ['null content', replyWithContent(null)],
  ['no choices', replyWithStatus(200, {choices: []})],
  ['an unknown label', replyWithObjects({...CLOCK, label: 'camera'})],
  ['three coordinates', replyWithObjects({...CLOCK, box: [1, 2, 3]})],
  ['a confidence in percent', replyWithObjects({...CLOCK, confidence: 90})],
  [
    'only boxes outside the image',
    replyWithObjects({...CLOCK, box: [2000, 0, 3000, 9]}),
  ],
  ['a dropped connection', response => response.destroy()],
]) {
  test(`a reply with ${description} gives 502, not an empty list`, async () => {
    await assert.rejects(analyzeWithMock(reply), {statusCode: 502});
  });
}

test('an error body is not repeated, since it can quote the frame', async () => {
  const error = {
    code: 400,
    type: 'BadRequestError',
    message: 'data:image/jpeg',
  };
  await assert.rejects(analyzeWithMock(replyWithStatus(400, {error})), {
    statusCode: 502,
    message: 'The vision server returned status 400.',
  });
});

test('a redirect is not followed', async () => {
  await assert.rejects(
    analyzeWithMock(replyWithStatus(307, {}, {location: '/other'})),
    {
      message: 'The vision server returned status 307.',
    },
  );
});

test('a server that is loading its model gives 429 with Retry-After', async () => {
  const error = {
    code: 503,
    type: 'unavailable_error',
    message: 'Loading model',
  };
  await assert.rejects(analyzeWithMock(replyWithStatus(503, {error})), {
    statusCode: 429,
    headers: {'retry-after': '2'},
  });
});

for (const [description, reply] of [
  ['never answers', () => {}],
  ['stalls within the body', response => response.write('{')],
]) {
  test(`a server that ${description} gives 504`, async () => {
    await assert.rejects(analyzeWithMock(reply, {timeoutMs: 100}), {
      statusCode: 504,
    });
  });
}
