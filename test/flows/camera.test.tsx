import {fireEvent} from '@testing-library/react-native';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  expectText,
  getScreen,
  pressButton,
  selectTab,
} from '../appDriver';
import {
  openCamera,
  readSavedScans,
  tapPicture,
  waitForCamera,
} from '../cameraDriver';

const FOUR_DAYS_MS = 4 * 24 * 3_600_000;

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const openWithMarker = async () => {
  await openCamera(phone);
  await tapPicture(100, 100);
};

const searchForCandidates = async () => {
  await pressButton('Find glints');
  await advanceTime(700);
  await advanceTime(700);
};

const getCandidates = () =>
  getScreen().queryAllByRole('button', {name: /suggested spot/});

test('acceptance check 6: after three taps and Save, Scan detail shows the image with markers 1–3', async () => {
  await openCamera(phone);
  await tapPicture(100, 100);
  await tapPicture(375, 600);
  await tapPicture(700, 1200);
  await pressButton('Save · 3 marks');
  await selectTab('History');
  await pressButton(/Lens · Lisbon/);

  for (const name of [
    'Photo',
    'Mark 1, top left',
    'Mark 2, centre',
    'Mark 3, bottom right',
  ]) {
    expect(getScreen().getByRole('img', {name})).toBeOnTheScreen();
  }
});

describe('Lens mode', () => {
  test('markers are stored as points of the first tap’s uncropped frame', async () => {
    await openCamera(phone);
    fireEvent(getScreen().getByTestId('viewfinder'), 'layout', {
      nativeEvent: {layout: {width: 300, height: 800}},
    });
    await tapPicture(0, 200);
    await tapPicture(300, 400);
    await pressButton('Save · 2 marks');

    const [{result}] = await readSavedScans(phone);
    expect(result.markers).toEqual([
      {index: 1, x: 0.25, y: 0.25},
      {index: 2, x: 0.75, y: 0.5},
    ]);
    expect(phone.camera.captureRequests).toHaveLength(1);
  });

  test('the back camera runs with the torch, at the selected zoom', async () => {
    await openCamera(phone);
    await pressButton('Zoom 1×');

    expect(phone.camera.previewProps).toMatchObject({
      position: 'back',
      isTorchOn: true,
      zoom: 2,
    });
  });

  test('a screen reader action places a marker', async () => {
    await openCamera(phone);
    fireEvent(
      getScreen().getByLabelText('Camera picture'),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'bottom centre'},
      },
    );
    await advanceTime(50);

    expect(
      getScreen().getByRole('img', {name: 'Mark 1, bottom centre'}),
    ).toBeOnTheScreen();
  });

  test('saving without markers records that the user looked', async () => {
    await openCamera(phone);
    await advanceTime(2000);
    await pressButton('Save');

    expectText('You looked for 2 s and marked nothing');
  });

  test('a candidate counts only once it is tapped, and Undo restores it', async () => {
    await openCamera(phone);
    await searchForCandidates();
    fireEvent.press(getCandidates()[0]);
    expectText('Save · 1 mark');
    expect(getCandidates()).toHaveLength(1);

    await pressButton('Undo last mark');
    expectText('Save');
    expect(getCandidates()).toHaveLength(2);
  });

  test('rapid presses switch the torch at most every 250 ms', async () => {
    await openCamera(phone);
    for (let pressCount = 0; pressCount < 11; pressCount++) {
      await pressButton(/Turn torch/);
    }
    await advanceTime(300);

    const timesMs = phone.camera.torchChangeTimesMs;
    const intervalsMs = timesMs
      .slice(1)
      .map((timeMs, index) => timeMs - timesMs[index]);
    expect(phone.camera.isTorchOn()).toBe(false);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(250);
  });
});

describe('IR mode', () => {
  test('a glowing point is suggested', async () => {
    await openCamera(phone, 'IR');
    expect(phone.camera.previewProps).toMatchObject({
      position: 'front',
      isExposureBoosted: true,
      isTorchOn: false,
    });
    await pressButton('Find lights');

    expectText('1 suggested spot');
  });

  test('a bright room without markers is saved as inconclusive', async () => {
    phone.camera.isRoomDark = false;
    await openCamera(phone, 'IR');
    await pressButton('Save');
    expectText('The room is too bright');
    await pressButton('Save as inconclusive');

    expectText('Inconclusive');
    expectText('The room was too bright');
  });

  test('Save warns after the remote did not flash', async () => {
    await openCamera(phone, 'IR');
    await pressButton('Test with a TV remote');
    await pressButton('No flash');
    await pressButton('Save');

    expectText('This camera may not see infrared');
    expectText('Save as inconclusive');
  });
});

describe('problems', () => {
  test('the camera starts when the permission is granted in Settings', async () => {
    phone.permissions.answers.camera = false;
    await openCamera(phone);
    await pressButton('Open Settings');
    expect(phone.permissions.settingsOpenCount).toBe(1);
    phone.permissions.answers.camera = true;
    await changePhone(() => phone.appLifecycle.setInForeground(true));
    await waitForCamera();

    expect(phone.camera.isTorchOn()).toBe(true);
  });

  test('Retry restarts a failed camera', async () => {
    const readyStatus = phone.camera.status;
    phone.camera.status = {state: 'failed'};
    await openCamera(phone);
    phone.camera.status = readyStatus;
    await pressButton('Retry');

    expect(getScreen().getByRole('button', {name: 'Save'})).toBeEnabled();
  });

  test('a look without a torch or markers is saved as inconclusive', async () => {
    phone.camera.status = {state: 'ready', hasTorch: false, maxZoom: 1};
    await openCamera(phone);
    await pressButton('Save');
    await pressButton('Save as inconclusive');

    expectText('Inconclusive');
    expectText('The torch was not available');
  });

  test('without a torch, the hint says so and Find glints is absent', async () => {
    phone.camera.status = {state: 'ready', hasTorch: false, maxZoom: 1};
    await openCamera(phone);

    expectText('The torch is not available');
    expect(getScreen().queryByText('Find glints')).toBeNull();
  });

  test('a failed capture says so and drops the marker', async () => {
    phone.camera.canCapture = false;
    await openWithMarker();

    expectText('The photo could not be taken');
    expect(getScreen().queryByRole('img', {name: /Mark 1/})).toBeNull();
  });

  test('a scan that outlasts the trial is saved, and the next one is gated', async () => {
    await openWithMarker();
    phone.clock.timeShiftMs = FOUR_DAYS_MS;
    await pressButton('Save · 1 mark');
    expectText('Saved to History');
    await pressButton('Scan again');

    expectText('Go Pro');
  });
});
