import {createRoot} from 'react-dom/client';
import {startApp} from '../../app/startApp';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {FakeDisk} from '../fakes/FakeDisk';
import {seedAccount} from '../fakes/seedStorage';
import {scenarios} from '../scenarios/scenarios';
import {browserViewCapture} from './browserViewCapture';
import {drawSamplePhotos} from './camera/drawSamplePhotos';
import {createCameraServices} from './cameraServices';
import {NavigatorView} from './NavigatorView';
import {showSharedContent} from './showSharedContent';

declare global {
  /** Lets browser tests, and the console, operate the simulated phone. */
  var fakeServices: FakeServices;
}

const startPreview = async (root: HTMLElement) => {
  const scenario =
    scenarios[
      new URLSearchParams(window.location.search).get('scenario') ?? ''
    ];
  const services = createFakeServices(
    new FakeDisk(scenario ? {} : localStorage),
  );
  if (scenario && !scenario.isFirstLaunch) {
    await seedAccount(services);
  }
  await scenario?.setUp?.(services);
  drawSamplePhotos(services);
  services.sharing.shares.subscribe(showSharedContent);
  globalThis.fakeServices = services;

  startApp({
    ...services,
    ...createCameraServices(services),
    viewCapture: browserViewCapture,
  });
  createRoot(root).render(<NavigatorView navigator={services.navigator} />);
};

startPreview(document.getElementById('root') as HTMLElement);
