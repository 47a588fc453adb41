// The entry point of debug builds: real sensors, no store account needed.
import {startApp} from '../app/startApp';
import {createNativeServices} from '../native/nativeServices';
import {FakeAds} from './FakeAds';
import {FakeBilling} from './FakeBilling';

const services = createNativeServices(
  process.env.ANALYSIS_SERVER_URL || 'http://localhost:8787',
);

startApp({
  ...services,
  ads: new FakeAds(),
  billing: new FakeBilling(services.clock),
});
