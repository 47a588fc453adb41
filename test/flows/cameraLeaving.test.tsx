import {messages} from '../../views/camera/messages';
import {
  changePhone,
  createTrialPhone,
  expectText,
  getScreen,
  pressButton,
  selectTab,
} from '../appDriver';
import {
  openCamera,
  pushCamera,
  readSavedScans,
  selectMode,
  tapPicture,
  waitForCamera,
} from '../cameraDriver';

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const openWithMarker = async () => {
  await openCamera(phone);
  await tapPicture(100, 100);
};

describe('leaving', () => {
  test('another tab stops the camera and leaves no record', async () => {
    await openCamera(phone);
    await selectTab('History');

    expect(phone.camera.previewProps).toBeNull();
    expect(phone.device.wakeLocks.size).toBe(0);
    expect(await readSavedScans(phone)).toEqual([]);
  });

  test.each([
    ['another tab', () => selectTab('Wi-Fi')],
    [
      'the background',
      () => changePhone(() => phone.appLifecycle.setInForeground(false)),
    ],
  ])('for %s saves the markers', async (_name, leaveScreen) => {
    await openWithMarker();
    await leaveScreen();

    expect(await readSavedScans(phone)).toMatchObject([{flagCount: 1}]);
  });

  test('by the system’s back gesture saves the markers', async () => {
    const navigator = await pushCamera(phone, {mode: 'ir'});
    await tapPicture(100, 100);
    await changePhone(navigator.pop);

    expect(await readSavedScans(phone)).toMatchObject([
      {tool: 'ir', flagCount: 1},
    ]);
  });

  test('by a render error saves the markers', async () => {
    await openWithMarker();
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(messages, 'describeSave').mockImplementation(() => {
        throw new Error('Simulated render error.');
      }),
    ];
    await tapPicture(200, 200);
    spies.forEach(spy => spy.mockRestore());

    expect(await readSavedScans(phone)).toMatchObject([
      {tool: 'lens', flagCount: 1},
    ]);
  });

  test('for another mode offers to save the markers', async () => {
    await openWithMarker();
    await selectMode('IR');
    await pressButton('Save');
    await waitForCamera();

    expectText('Find lights');
    expect(await readSavedScans(phone)).toMatchObject([
      {tool: 'lens', flagCount: 1},
    ]);
  });

  test('is cancelled when saving the markers fails', async () => {
    await openWithMarker();
    phone.disk.remainingWriteCount = 0;
    await selectMode('IR');
    await pressButton('Save');

    expectText('This scan is not saved');
  });

  test('by Retake and Discard resumes the preview without a record', async () => {
    await openWithMarker();
    await pressButton('Retake');
    await pressButton('Discard');
    await waitForCamera();
    expect(phone.camera.isTorchOn()).toBe(true);
    await selectTab('Wi-Fi');

    expect(await readSavedScans(phone)).toEqual([]);
  });

  test('a room check step by Back asks first, and offers no other mode', async () => {
    await pushCamera(phone, {mode: 'lens', roomCheckId: 'check-1'});
    expect(getScreen().queryByRole('radio')).toBeNull();
    await tapPicture(100, 100);
    await pressButton('Back');
    await pressButton('Save');

    expect(await readSavedScans(phone)).toMatchObject([
      {roomCheckId: 'check-1'},
    ]);
    expectText('Look for cameras on this Wi-Fi');
  });
});
