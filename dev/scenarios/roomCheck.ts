import {TRIAL_DURATION_MS} from '../../domain/access/accessState';
import {
  createRoomCheck,
  type RoomCheck,
} from '../../domain/room-check/roomCheck';
import {manualStepIds} from '../../domain/room-check/steps';
import {createRoomCheckRepository} from '../../store/roomCheckRepository';
import type {FakeServices} from '../fakes/createFakeServices';
import {
  sampleCamera,
  samplePlace,
  sampleResults,
  sampleRouter,
  seedScan,
} from '../fakes/sampleScans';
import type {Scenario} from './scenario';

const STEP_DURATION_MS = 60_000;

const nothingNoticed: RoomCheck['answers'] = Object.fromEntries(
  manualStepIds.map(stepId => [stepId, 'nothingNoticed']),
);

/** Stores a room check, and returns a function that adds a scan to it a minute later. */
export const seedRoomCheck = async (
  services: FakeServices,
  fields: Partial<RoomCheck> = {},
) => {
  const roomCheck = createRoomCheck(services.clock, {
    place: samplePlace,
    ...fields,
  });
  await createRoomCheckRepository(services.keyValueStorage).save(roomCheck);
  const addScan = (
    tool: Parameters<typeof seedScan>[1],
    scanFields: Parameters<typeof seedScan>[2] = {},
  ) => {
    services.clock.timeShiftMs += STEP_DURATION_MS;
    return seedScan(services, tool, {roomCheckId: roomCheck.id, ...scanFields});
  };
  return addScan;
};

export const createDevices = (deviceCount: number) =>
  Array.from({length: deviceCount}, (_, index) => ({
    ...sampleRouter,
    ip: `192.168.1.${index + 1}`,
  }));

const seedUnfinished = async (services: FakeServices) => {
  const addScan = await seedRoomCheck(services, {answers: {lens: 'skipped'}});
  await addScan('wifi');
  await addScan('bluetooth', {result: {tool: 'bluetooth', devices: []}});
};

const seedFlagged = async (services: FakeServices) => {
  const addScan = await seedRoomCheck(services, {
    title: 'غرفة ١٢ · ホテル桜 · Комната 12',
    isRenamed: true,
    note: 'The clock on the bedside table faces the bed. A dot beside the digits shines blue in torchlight.\n時計の中にレンズのようなものが見えます。\nЧасы я не трогала.\nلم ألمس الساعة.',
    answers: {...nothingNoticed, clock: 'noticed', vents: 'skipped'},
  });
  await addScan('wifi', {
    networkName: 'Гостиница Нева',
    result: {
      tool: 'wifi',
      devices: [
        sampleRouter,
        sampleCamera,
        {
          ...sampleRouter,
          ip: '192.168.1.23',
          kind: 'tv',
          vendor: 'Sony',
          friendlyName: 'リビングのテレビ',
          hostname: null,
        },
        {
          ...sampleRouter,
          ip: '192.168.1.31',
          kind: 'printer',
          vendor: 'HP',
          friendlyName: 'طابعة الاستقبال',
          hostname: null,
        },
      ],
    },
  });
  await addScan('bluetooth');
  await addScan('lens', {durationSec: 72});
  await addScan('ir', {status: 'stopped'});
  await addScan('magnetic', {durationSec: 48});
  const {id} = await addScan('ai');
  const record = await services.keyValueStorage.getItem(`scan:${id}`);
  await services.keyValueStorage.setItem(
    `scan:${id}`,
    JSON.stringify({...JSON.parse(record ?? ''), result: null}),
  );
};

const seedUnflagged = async (services: FakeServices) => {
  const addScan = await seedRoomCheck(services, {answers: nothingNoticed});
  await addScan('wifi', {result: {tool: 'wifi', devices: createDevices(6)}});
  await addScan('bluetooth', {result: {tool: 'bluetooth', devices: []}});
  await addScan('lens', {result: {...sampleResults.lens, markers: []}});
  await addScan('ir');
};

const seedCrowded = (scanCount: number) => async (services: FakeServices) => {
  const addScan = await seedRoomCheck(services, {
    note: 'A long account of the evening, written for the police. '.repeat(150),
  });
  for (let index = 0; index < scanCount; index++) {
    await addScan('wifi', {
      result: {tool: 'wifi', devices: createDevices(250)},
    });
  }
};

export const roomCheckScenarios: Record<string, Scenario> = {
  'room-check-unfinished': {
    title: 'An unfinished room check',
    setUp: seedUnfinished,
  },
  'room-check-flagged': {
    title: 'A room check with flags, four scripts and a damaged scan',
    setUp: seedFlagged,
  },
  'room-check-unflagged': {
    title: 'A room check without flags',
    setUp: seedUnflagged,
  },
  'room-check-free': {
    title: 'A room check after the trial',
    setUp: ({clock}) => (clock.timeShiftMs += TRIAL_DURATION_MS),
  },
  'report-long': {
    title: 'A report with 250 devices and a long note',
    setUp: seedCrowded(1),
  },
  'report-too-long': {
    title: 'A report over the page limit',
    setUp: seedCrowded(3),
  },
};
