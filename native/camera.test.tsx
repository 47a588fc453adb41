import {act, renderAsync, screen} from '@testing-library/react-native';
import {createRef, Suspense} from 'react';
import {Platform, View} from 'react-native';
import {installFakeCameraModule} from '../test/installFakeCameraModule';
import {camera} from './camera';

const createHardware = installFakeCameraModule();
const captureOptions = {
  longSidePx: 1024,
  jpegQuality: 0.7,
  luminanceLongSidePx: 640,
};
const ref = createRef();
const onStatusChange = jest.fn();

let hardware;

beforeEach(() => {
  hardware = createHardware();
  onStatusChange.mockClear();
});
afterEach(() => jest.restoreAllMocks());

const mountPreview = async (props = {}) => {
  await renderAsync(
    <View>
      <Suspense>
        <camera.Preview
          ref={ref}
          position="back"
          isTorchOn={false}
          isExposureBoosted={false}
          zoom={1}
          onStatusChange={onStatusChange}
          {...props}
        />
      </Suspense>
    </View>,
  );
};

const startPreview = async (props = {}) => {
  await mountPreview(props);
  await act(async () => hardware.listeners.started());
};

test('the status is ready once the session has started', async () => {
  await startPreview();

  expect(onStatusChange.mock.calls).toEqual([
    [{state: 'ready', hasTorch: true, maxZoom: 10}],
  ]);
});

test('the status is noCamera without a device', async () => {
  hardware.device = undefined;
  await mountPreview();

  expect(onStatusChange.mock.calls).toEqual([[{state: 'noCamera'}]]);
});

test.each(['error', 'interrupted'])(
  'the status is failed after the event "%s"',
  async eventName => {
    await startPreview();
    hardware.listeners[eventName]();

    expect(onStatusChange).toHaveBeenLastCalledWith({state: 'failed'});
  },
);

test('the torch is not set before the session has started', async () => {
  await mountPreview({isTorchOn: true});

  expect(hardware.controller.setTorchMode).not.toHaveBeenCalled();
});

test('unmounting switches the torch off and stops the session', async () => {
  await startPreview({isTorchOn: true});
  hardware.session.stop.mockClear();
  await screen.unmountAsync();

  expect(hardware.controller.setTorchMode.mock.calls).toEqual([
    ['on'],
    ['off'],
  ]);
  expect(hardware.session.stop).toHaveBeenCalledTimes(1);
});

test('a torch that fails to switch on is reported as missing', async () => {
  hardware.controller.setTorchMode.mockRejectedValue(new Error('Too hot.'));
  await startPreview({isTorchOn: true});

  expect(onStatusChange).toHaveBeenLastCalledWith({
    state: 'ready',
    hasTorch: false,
    maxZoom: 10,
  });
});

test('a superseded zoom request is not a failure', async () => {
  hardware.controller.setZoom.mockRejectedValue(new Error('Cancelled.'));
  await startPreview({zoom: 2});

  expect(hardware.controller.setZoom).toHaveBeenCalledWith(2);
  expect(onStatusChange).not.toHaveBeenCalledWith({state: 'failed'});
});

test.each([
  ['ios', 2],
  ['android', 8],
])('the exposure boost on %s is %d', async (platform, expectedBias) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await startPreview({isExposureBoosted: true});

  expect(hardware.controller.setExposureBias.mock.calls).toEqual([
    [expectedBias],
  ]);
});

test('the photo follows the interface, not the tilt of the phone', async () => {
  await startPreview();

  expect(hardware.photoOutput.outputOrientation).toBe('up');
});

test('a frame is scaled to its longest side and encoded at the quality in percent', async () => {
  await startPreview();
  const frame = await ref.current.captureFrame(captureOptions);

  expect(frame).toMatchObject({
    jpegBase64: '/9j/2Q==',
    size: {width: 768, height: 1024},
  });
  expect(frame.computeLuminance()).toMatchObject({width: 480, height: 640});
  expect(hardware.images[1].toEncodedImageDataAsync).toHaveBeenCalledWith(
    'jpg',
    70,
  );
});

test('a capture disposes the photo and its three images', async () => {
  await startPreview();
  await ref.current.captureFrame(captureOptions);

  expect(
    [hardware.photo, ...hardware.images].map(
      ({dispose}) => dispose.mock.calls.length,
    ),
  ).toEqual([1, 1, 1, 1]);
});
