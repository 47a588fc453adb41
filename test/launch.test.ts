import {startApp} from '../app/startApp';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {seedScan} from '../dev/fakes/sampleScans';
import {seedAccount} from '../dev/fakes/seedStorage';
import '../native/camera';

const findLoadedModules = pattern =>
  Object.keys(require.cache).filter(modulePath => pattern.test(modulePath));

beforeAll(async () => {
  jest.useFakeTimers();
  const phone = createFakeServices();
  await seedAccount(phone);
  await seedScan(phone, 'wifi');
  startApp(phone);
  await jest.advanceTimersByTimeAsync(1000);
});

test('launch evaluates the first screen', () => {
  expect(findLoadedModules(/views\/wifi\/Wifi\.tsx$/)).toHaveLength(1);
});

test.each([
  ['lookup table', /\.generated\.json$/],
  ['PDF code', /pdf-lib|views\/report\//],
  [
    'camera code',
    /vision-camera|nitro|views\/camera\/|native\/camera\/|optical\/find/,
  ],
])('launch evaluates no %s', (_description, pattern) => {
  expect(findLoadedModules(pattern)).toEqual([]);
});
