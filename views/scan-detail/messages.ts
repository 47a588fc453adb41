export const messages = {
  title: 'Scan',
  share: 'Share',
  delete: 'Delete',
  createReport: 'Make a PDF report',
  details: 'Details',
  tool: 'Tool',
  time: 'Time',
  duration: 'Duration',
  place: 'Place',
  network: 'Wi-Fi network',
  unknownNetwork: 'Unknown network',
};
