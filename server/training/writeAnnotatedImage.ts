import {toPipeline, type RgbImage} from '../src/model/rgbImage';
import type {LabelledBox} from './photoDirectory';

/** Writes a JPEG with each list of boxes outlined in its CSS colour. */
export const writeAnnotatedImage = (
  filePath: string,
  image: RgbImage,
  boxesByColor: Record<string, LabelledBox[]>,
) => {
  const shapes = Object.entries(boxesByColor).flatMap(([color, boxes]) =>
    boxes.map(
      ({label, x, y, w, h}) => `
        <rect x="${x * 100}%" y="${y * 100}%" width="${w * 100}%" height="${h * 100}%" fill="none" stroke="${color}" stroke-width="2"/>
        <text x="${x * 100}%" y="${y * 100}%" dy="-3" fill="${color}" font-size="12">${label}</text>`,
    ),
  );
  const svg = `<svg width="${image.width}" height="${image.height}">${shapes.join('')}</svg>`;
  return toPipeline(image)
    .composite([{input: Buffer.from(svg)}])
    .toFile(filePath);
};
