import {MINUTE_MS} from '../../domain/durations';
import type {FakeServices} from '../fakes/createFakeServices';
import {sampleRouter, seedScan} from '../fakes/sampleScans';
import type {Scenario} from './scenario';

const MINUTES_PER_DAY = 1440;

const getPastTime = ({clock}: FakeServices, ageMinutes: number) =>
  new Date(clock.getTimeMs() - ageMinutes * MINUTE_MS).toISOString();

const seedJourney = async (services: FakeServices) => {
  const createTime = (ageMinutes: number) => ({
    startedAt: getPastTime(services, ageMinutes),
  });
  await seedScan(services, 'wifi', {
    ...createTime(1),
    title: 'Room 12',
    isRenamed: true,
  });
  await seedScan(services, 'lens', {...createTime(4), durationSec: 72});
  await seedScan(services, 'magnetic', {...createTime(7), durationSec: 48});
  await seedScan(services, 'bluetooth', {
    ...createTime(3 * MINUTES_PER_DAY),
    durationSec: 30,
    place: null,
  });
  await seedScan(services, 'wifi', {
    ...createTime(4 * MINUTES_PER_DAY),
    result: {tool: 'wifi', devices: [sampleRouter]},
    status: 'stopped',
    limitations: ['wifiLost'],
  });
  await seedScan(services, 'ir', {
    ...createTime(5 * MINUTES_PER_DAY),
    title: 'غرفة ١٢ في فندق الواحة الكبير بجانب المسبح',
    isRenamed: true,
  });
  await services.keyValueStorage.setItem(
    'scan:damaged',
    '{"schemaVersion":1,"summ',
  );
};

export const historyScenarios: Record<string, Scenario> = {
  history: {title: 'History of a journey', setUp: seedJourney},
  'long-history': {
    title: '1,000 saved scans',
    setUp: services =>
      Promise.all(
        Array.from({length: 1000}, (_, index) =>
          seedScan(services, 'wifi', {
            startedAt: getPastTime(services, index * 500),
          }),
        ),
      ),
  },
  'history-read-fails': {
    title: 'History cannot be read',
    setUp: ({keyValueStorage}) =>
      (keyValueStorage.getAllKeys = () =>
        Promise.reject(new Error('Simulated read failure.'))),
  },
  'damaged-scan': {
    title: 'A scan with damaged details',
    setUp: services =>
      seedScan(services, 'wifi', {
        result: {tool: 'wifi', devices: [{...sampleRouter, ip: ''}]},
      }),
  },
  'sharing-fails': {
    title: 'Sharing fails',
    setUp: services => {
      services.sharing.isFailing = true;
      return seedJourney(services);
    },
  },
};
