import type {StepId} from '../../domain/room-check/steps';
import {formatCount} from '../../helpers/format';

/** `purpose` is the line under a step that has not been done. */
const steps: Record<StepId, {name: string; purpose: string}> = {
  wifi: {name: 'Wi-Fi scan', purpose: 'Cameras on the room’s network'},
  bluetooth: {name: 'Bluetooth scan', purpose: 'Devices close by, 30 seconds'},
  lens: {name: 'Lens check', purpose: 'A lens shines back at the torch'},
  ir: {name: 'Infrared check', purpose: 'Night-vision lights in the dark'},
  ai: {name: 'AI check', purpose: 'Hiding places; needs internet'},
  magnetic: {name: 'Magnetic sweep', purpose: 'Electronics inside an object'},
  smokeAlarm: {name: 'Smoke alarm', purpose: 'Above the bed or the shower'},
  clock: {name: 'Clocks and speakers', purpose: 'Anything that faces the bed'},
  chargers: {name: 'Chargers and sockets', purpose: 'Plugs that aren’t yours'},
  vents: {name: 'Vents', purpose: 'Behind the slats, also in the bathroom'},
  mirror: {name: 'Mirrors and frames', purpose: 'Where you shower or change'},
  hotspot: {name: 'Wi-Fi list', purpose: 'A camera’s own hotspot'},
};

export const messages = {
  steps,
  start: {
    title: 'Check the whole room',
    text: 'Step by step, about 5 minutes',
  },
  resume: 'Continue room check',
  describeProgress: (settledCount: number, requiredCount: number) =>
    `${settledCount} of ${requiredCount} steps`,
  describeFlaggedSteps: (count: number) =>
    `${formatCount(count, 'step')} flagged`,
  describeScanCount: (count: number) => formatCount(count, 'scan'),
  statuses: {
    noticed: 'Noticed something',
    nothingNoticed: 'Nothing noticed',
    skipped: 'Skipped',
    pending: 'Not done',
    pendingOptional: 'Optional, not done',
  },
  summaryGroups: {
    flagged: 'Flagged',
    inconclusive: 'Inconclusive',
    unchecked: 'Not checked',
    checked: 'Checked, nothing flagged',
  },
  describeGroupCount: (count: number, outcome: string) =>
    `${formatCount(count, 'step')} ${outcome}`,
  summaryCounts: {
    inconclusive: 'inconclusive',
    unchecked: 'not checked',
    checked: 'with nothing flagged',
  },
  blindSpot:
    'No phone finds every camera. One that is switched off, records to a memory card or is well hidden can pass every step.',
  note: {
    label: 'Your note',
    placeholder: 'What you noticed, where it is, and where it points',
  },
  unsavedTitle: 'This room check is not saved',
  unavailable: {
    title: 'This room check can’t be opened',
    text: 'It was deleted, or its saved data is damaged. Your scans are not affected.',
  },
  deletion: {
    title: 'Delete this room check?',
    withoutScans: 'Its answers and your note are removed from this phone.',
    describeScans: (count: number) =>
      `Its answers and your note are removed from this phone. It also has ${formatCount(count, 'scan')}, which you can keep in History.`,
    delete: 'Delete',
    deleteWithScans: 'Delete with its scans',
    keepScans: 'Delete, keep the scans',
  },
};
