import {requestAnalysis} from '../domain/optical/requestAnalysis';
import {createFrameAnalyzer} from '../native/frameAnalyzer';
import {systemClock} from '../native/systemClock';
import {startAnalysisServer} from './analysisServer';

const JPEG_BASE64 = '/9j/2Q==';

let server;

afterEach(() => server.close());

const analyzeFrame = (url, clock = systemClock) =>
  requestAnalysis(
    {frameAnalyzer: createFrameAnalyzer(url), clock},
    JPEG_BASE64,
    new AbortController().signal,
  );

test('the request body is the bytes of the JPEG', async () => {
  server = await startAnalysisServer('refusal');
  await analyzeFrame(server.url);

  const [{headers, body}] = server.requests;
  expect(headers['content-type']).toBe('image/jpeg');
  expect([...body]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});

test('a trailing slash in the address is ignored', async () => {
  server = await startAnalysisServer('refusal');
  await analyzeFrame(`${server.url}/`);

  expect(server.requests).toHaveLength(1);
});

test('the fixed box is returned', async () => {
  server = await startAnalysisServer('fixedBox');

  expect(await analyzeFrame(server.url)).toMatchObject({
    boxes: [{label: 'smoke detector', confidence: 0.82, x: 0.4, y: 0.1}],
  });
});

test('an empty list is a result, not an error', async () => {
  server = await startAnalysisServer('empty');

  expect(await analyzeFrame(server.url)).toEqual({boxes: []});
});

test('a 429 response is a refusal', async () => {
  server = await startAnalysisServer('refusal');

  expect(await analyzeFrame(server.url)).toEqual({error: 'refused'});
});

test('a slow response is aborted by a timeout of 30 s', async () => {
  server = await startAnalysisServer('slow');
  const startTimer = jest.fn((_delayMs, onTimeout) =>
    systemClock.startTimer(100, onTimeout),
  );

  expect(await analyzeFrame(server.url, {...systemClock, startTimer})).toEqual({
    error: 'timeout',
  });
  expect(startTimer).toHaveBeenCalledWith(30_000, expect.any(Function));
});

test('a stopped server is unreachable', async () => {
  server = await startAnalysisServer('empty');
  server.close();

  expect(await analyzeFrame(server.url)).toEqual({error: 'unreachable'});
});
