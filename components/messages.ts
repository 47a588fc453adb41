import {MAX_TITLE_LENGTH} from '../domain/scans/title';

export const messages = {
  tabs: {
    Wifi: 'Wi-Fi',
    Bluetooth: 'Bluetooth',
    Camera: 'Camera',
    Magnetic: 'Magnetic',
    History: 'History',
  },
  settings: 'Settings',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  rename: 'Rename',
  name: 'Name',
  loading: 'Loading',
  actionFailed: 'That didn’t work. Please try again.',
  deleteScan: {
    title: 'Delete this scan?',
    text: 'Its results and photo will be removed from this phone. This cannot be undone.',
    confirm: 'Delete scan',
  },
  titleErrors: {
    empty: 'Enter a name.',
    tooLong: `Use ${MAX_TITLE_LENGTH} characters or fewer.`,
  },
};
