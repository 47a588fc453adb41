export const messages = {
  title: 'Magnetic sensor',
  unit: 'µT',
  history: 'Last 10 seconds',
  recalibrate: 'Recalibrate',
  save: 'Save',
  restart: 'Measure again',
  statuses: {
    calibrating: 'Calibrating · keep still',
    measuring: 'Move the phone slowly over objects',
    spiking: 'Spike',
    noSignal: 'No reading · wave the phone about',
  },
  unavailable: {
    title: 'Not available on this device',
    text: 'This phone has no magnetic sensor. It is the weakest of the four tools, so you miss little.',
    action: 'Look for a lens',
  },
  describeThreshold: (thresholdUt: number) => `Spike beyond ±${thresholdUt} µT`,
  announceSpike: (spikeCount: number) => `Spike ${spikeCount}`,
};
