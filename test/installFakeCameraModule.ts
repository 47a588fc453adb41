// Replaces only Nitro's native objects, so that tests run vision-camera's own JavaScript.
const createImage = (width, height, images) => {
  const image = {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      createImage(newWidth, newHeight, images),
    toEncodedImageDataAsync: jest.fn(async () => ({
      buffer: new Uint8Array([0xff, 0xd8, 0xff, 0xd9]).buffer,
    })),
    toRawPixelDataAsync: async () => ({
      buffer: new ArrayBuffer(width * height * 4),
      width,
      height,
      pixelFormat: 'BGRA',
    }),
    dispose: jest.fn(),
  };
  images.push(image);
  return image;
};

const createAsyncMock = () => jest.fn(async () => {});

const createHardware = () => {
  const listeners = {};
  const createSubscriber = eventName => listener => {
    listeners[eventName] = listener;
    return {remove: () => delete listeners[eventName]};
  };
  const images = [];
  const photo = {
    toImageAsync: async () => createImage(1440, 1920, images),
    dispose: jest.fn(),
  };
  const controller = {
    minZoom: 1,
    maxZoom: 10,
    setTorchMode: createAsyncMock(),
    setZoom: createAsyncMock(),
    setExposureBias: createAsyncMock(),
    configure: createAsyncMock(),
    addSubjectAreaChangedListener: createSubscriber('subjectAreaChanged'),
  };
  return {
    device: {hasTorch: true, supportsExposureBias: true, maxExposureBias: 8},
    photoOutput: {capturePhoto: jest.fn(async () => photo)},
    session: {
      configure: async () => [controller],
      start: createAsyncMock(),
      stop: createAsyncMock(),
      addOnStartedListener: createSubscriber('started'),
      addOnStoppedListener: createSubscriber('stopped'),
      addOnErrorListener: createSubscriber('error'),
      addOnInterruptionStartedListener: createSubscriber('interrupted'),
      addOnInterruptionEndedListener: createSubscriber('resumed'),
    },
    controller,
    listeners,
    photo,
    images,
  };
};

/** Call before the library is loaded. Returns a function that creates fresh hardware. */
export const installFakeCameraModule = () => {
  let hardware = createHardware();
  const cameraFactory = {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      getDefaultCamera: () => hardware.device,
      addOnCameraDevicesChangedListener: () => {},
    }),
    createCameraSession: async () => hardware.session,
    createPhotoOutput: () => hardware.photoOutput,
    createPreviewOutput: () => ({}),
    createOrientationManager: source => ({
      currentOrientation: source === 'interface' ? 'up' : 'left',
      startOrientationUpdates: () => {},
      stopOrientationUpdates: () => {},
    }),
  };
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {createHybridObject: () => cameraFactory},
    getHostComponent: name => name,
    callback: listener => listener,
  }));
  return () => (hardware = createHardware());
};
