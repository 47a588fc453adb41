export const messages = {
  title: 'Camera Finder',
  headline: 'Something went wrong',
  text: 'This screen could not be shown. Your scans are still in History.',
  retry: 'Try again',
};
