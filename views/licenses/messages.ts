export const messages = {title: 'Open-source licences'};
