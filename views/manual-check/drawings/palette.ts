/** The drawings show a dim room in torchlight, so they have the same colours in both themes. */
export const palette = {
  wall: '#1B2533',
  litWall: '#33445B',
  shadow: '#0B1018',
  cavity: '#05080C',
  plastic: '#EEF2F7',
  shadedPlastic: '#C3CCD9',
  edge: '#8F9BAD',
  darkPlastic: '#2A323F',
  wood: '#7A5B41',
  darkWood: '#503A29',
  glass: '#7FA3BC',
  coating: '#6A5BE0',
  light: '#FFFFFF',
  indicator: '#FFBE55',
  highlight: '#4FD6EA',
};
