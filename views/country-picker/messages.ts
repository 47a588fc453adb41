export const messages = {
  title: 'Choose country',
  search: 'Search',
  placeholder: 'Country or territory',
  noMatch: {
    title: 'No country by that name',
    text: 'Try its English name. From a mobile phone, 112 reaches the emergency services in many countries.',
  },
};
