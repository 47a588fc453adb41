import {createFakeServices} from '../dev/fakes/createFakeServices';
import {selectSettings} from './settings';
import {createAppStore} from './store';

const loadSettings = async json => {
  const phone = createFakeServices();
  await phone.keyValueStorage.setItem('persist:settings', json);
  const {store, rehydration} = createAppStore(phone);
  await rehydration;
  return selectSettings(store.getState());
};

test('an invalid setting falls back to its default and keeps the others', async () => {
  expect(
    await loadSettings('{"vibrate":"false","spikeThresholdUt":"900"}'),
  ).toMatchObject({vibrate: false, spikeThresholdUt: 15});
});

test('corrupt settings give the defaults', async () => {
  jest.spyOn(console, 'log').mockImplementation();

  expect(await loadSettings('{"vibr')).toMatchObject({
    vibrate: true,
    spikeThresholdUt: 15,
    appearance: 'automatic',
  });
});
