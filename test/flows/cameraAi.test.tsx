import {simulatedResponses} from '../../dev/fakes/FakeFrameAnalyzer';
import {seedStorage} from '../../dev/fakes/seedStorage';
import {createFrameAnalyzer} from '../../native/frameAnalyzer';
import {recordAiAnalysis} from '../../store/aiQuota';
import {startAnalysisServer} from '../analysisServer';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  expectText,
  getScreen,
  pressButton,
} from '../appDriver';
import {
  openCamera,
  readSavedScans,
  startAnalysis,
  waitForCamera,
} from '../cameraDriver';

const FOUR_DAYS_MS = 4 * 24 * 3_600_000;

let phone;
let server;

beforeEach(async () => {
  phone = await createTrialPhone();
});
afterEach(() => server?.close());

const analyzeFrame = async (response = simulatedResponses.fixedBox) => {
  phone.frameAnalyzer.response = response;
  await openCamera(phone, 'AI');
  await startAnalysis();
  await advanceTime(500);
};

test('acceptance check 7: a smoke detector gets a labelled box, and airplane mode shows "Needs internet"', async () => {
  jest.useRealTimers();
  server = await startAnalysisServer('fixedBox');
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  await openCamera(phone, 'AI', () => ({
    frameAnalyzer: createFrameAnalyzer(server.url),
  }));
  await startAnalysis();
  // The socket is real, so the simulated time advances in small steps until the response arrives.
  while (getScreen().queryByText('Analyzing…') !== null) {
    await advanceTime(20);
  }
  expect(
    getScreen().getByRole('img', {name: 'Smoke detector 82%, top centre'}),
  ).toHaveStyle({borderColor: '#FF3B45'});
  expectText('Smoke detector 82%');

  await pressButton('Retake');
  await changePhone(() => phone.network.setWifiConnection(null));
  expect(
    getScreen().getByRole('button', {name: 'Needs internet'}),
  ).toBeDisabled();
});

test('nothing is captured or sent when the upload is declined', async () => {
  await openCamera(phone, 'AI');
  await pressButton('Analyze with AI');
  expectText('One photo leaves your phone');
  await pressButton('Cancel');

  expect(phone.camera.captureRequests).toEqual([]);
  expect(phone.frameAnalyzer.sentFrames).toEqual([]);
});

test('each analysis sends one frame of 1024 px at quality 0.7, and only the first asks', async () => {
  await analyzeFrame();
  await pressButton('Retake');
  await waitForCamera();
  await pressButton('Analyze with AI');

  const options = {longSidePx: 1024, jpegQuality: 0.7};
  expect(phone.camera.captureRequests).toMatchObject([options, options]);
  expect(phone.frameAnalyzer.sentFrames).toHaveLength(2);
});

test('the boxes are saved at once and the frame only by "Save photo"', async () => {
  await analyzeFrame();
  expect(await readSavedScans(phone)).toMatchObject([{flagCount: 1}]);
  expect(await phone.imageStorage.listFileNames()).toEqual([]);
  await pressButton('Save photo');

  expect(await phone.imageStorage.listFileNames()).toHaveLength(1);
});

test('no boxes shows the empty message', async () => {
  await analyzeFrame(simulatedResponses.empty);

  expectText('No suspicious objects found – still check manually');
});

test('a refusal shows "Try again later" and saves nothing', async () => {
  await analyzeFrame(simulatedResponses.refusal);

  expectText('Try again later');
  expect(await readSavedScans(phone)).toEqual([]);
});

test('after 30 s Retry sends the same frame again', async () => {
  await analyzeFrame(simulatedResponses.slow);
  await advanceTime(29_000);
  expectText('Analyzing…');
  await advanceTime(1000);
  phone.frameAnalyzer.response = simulatedResponses.fixedBox;
  await pressButton('Retry');
  await advanceTime(500);

  expectText('Smoke detector 82%');
  expect(phone.camera.captureRequests).toHaveLength(1);
});

test('Cancel returns to the preview and saves nothing', async () => {
  await openCamera(phone, 'AI');
  await startAnalysis();
  await pressButton('Cancel');
  await advanceTime(1000);

  expect(
    getScreen().getByRole('button', {name: 'Analyze with AI'}),
  ).toBeEnabled();
  expect(await readSavedScans(phone)).toEqual([]);
});

test('the eleventh analysis in an hour is refused with the next available time', async () => {
  await seedStorage(phone, dispatch =>
    Array.from({length: 9}, () => dispatch(recordAiAnalysis())),
  );
  await analyzeFrame();
  await pressButton('Retake');
  await waitForCamera();
  await pressButton('Analyze with AI');

  expectText(/The next analysis is available at 22:42/);
  expect(phone.frameAnalyzer.sentFrames).toHaveLength(1);
});

test('a request after the trial has ended shows the gate and sends nothing', async () => {
  await openCamera(phone, 'AI');
  phone.clock.timeShiftMs = FOUR_DAYS_MS;
  await startAnalysis();

  expectText('Go Pro');
  expect(phone.frameAnalyzer.sentFrames).toEqual([]);
});
