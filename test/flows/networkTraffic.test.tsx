import {createFrameAnalyzer} from '../../native/frameAnalyzer';
import {
  advanceTime,
  createTrialPhone,
  pressButton,
  runWifiScan,
  selectTab,
} from '../appDriver';
import {
  openCamera,
  readSavedScans,
  selectMode,
  startAnalysis,
  tapPicture,
} from '../cameraDriver';

const LOCAL_DESTINATION =
  /^(192\.168\.1\.\d+|239\.255\.255\.25[01]|224\.0\.0\.251|255\.255\.255\.255)$/;

const runEveryTool = async phone => {
  await openCamera(phone, 'Lens', () => ({
    frameAnalyzer: createFrameAnalyzer('https://backend.test'),
  }));
  await tapPicture(100, 100);
  await pressButton(/^Save/);
  await selectMode('IR');
  await tapPicture(100, 100);
  await pressButton(/^Save/);
  await selectMode('AI');
  await startAnalysis();
  await advanceTime(1000);
  await selectTab('Wi-Fi');
  await runWifiScan();
  await selectTab('Bluetooth');
  await pressButton('Start');
  await advanceTime(2000);
  await pressButton('Stop');
  await selectTab('Magnetic');
  await advanceTime(4000);
  await pressButton('Save');
};

test('a run of every tool contacts only the local network and, once, the backend', async () => {
  const webApis = {
    fetch: jest.fn(async () => new Response('{"boxes":[]}')),
    XMLHttpRequest: jest.fn(),
    WebSocket: jest.fn(),
  };
  Object.assign(globalThis, webApis);
  const phone = await createTrialPhone();
  await runEveryTool(phone);

  expect((await readSavedScans(phone)).map(({tool}) => tool)).toEqual([
    'lens',
    'ir',
    'ai',
    'wifi',
    'bluetooth',
    'magnetic',
  ]);
  expect(
    [...phone.lan.contactedIps].filter(ip => !LOCAL_DESTINATION.test(ip)),
  ).toEqual([]);
  expect(webApis.fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://backend.test/analyze',
  ]);
  expect(webApis.XMLHttpRequest).not.toHaveBeenCalled();
  expect(webApis.WebSocket).not.toHaveBeenCalled();
});
