import type {FakeServices} from '../fakes/createFakeServices';

/** A state of the simulated phone. Unless it is a first launch, the trial has just begun. */
export interface Scenario {
  title: string;
  isFirstLaunch?: boolean;
  setUp?(services: FakeServices): unknown;
}
