export const toPercent = (fraction: number): `${number}%` =>
  `${fraction * 100}%`;
