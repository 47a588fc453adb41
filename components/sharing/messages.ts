export const messages = {
  appName: 'Hidden Camera Finder',
  network: 'Wi-Fi network',
  failed: {
    title: 'Couldn’t share this scan',
    text: 'Your scan is unchanged. Please try again.',
    retry: 'Retry',
  },
};
