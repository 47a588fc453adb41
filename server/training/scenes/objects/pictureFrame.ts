import {
  BRASS,
  pickAnyColor,
  pickDark,
  pickWhite,
  pickWood,
  scaleColor,
  type Color,
} from '../colors';
import {isInRectangle, isOnStripe, isOnText, paintPicture} from '../patterns';
import {
  createSlab,
  mountOnWall,
  standOnTable,
  type ObjectFactory,
  type Paint,
} from '../solid';

export const createPictureFrame: ObjectFactory = (random, picture) => {
  const shortSide = random.sampleUniform(0.6, 1);
  const [halfWidth, halfHeight] = random.sampleBoolean(0.6)
    ? [shortSide, 1]
    : [1, shortSide];
  const frameColor = random.pickItem([
    pickDark(random),
    pickDark(random),
    pickWood(random),
    pickWood(random),
    pickWhite(random),
    pickAnyColor(random),
    BRASS,
  ]);
  const frameWidth = random.sampleLogUniform(0.035, 0.24);
  const matWidth = random.sampleBoolean(0.6)
    ? random.sampleUniform(0.08, 0.32)
    : 0;
  const matColor = random.sampleBoolean(0.85)
    ? pickWhite(random)
    : pickAnyColor(random);
  const depth = random.sampleUniform(0.06, 0.16);
  const grooveShade = random.sampleUniform(0.6, 1);

  const paintPhoto = paintPicture(picture, random.sampleUniform(0.8, 1.6));
  const inkColor = pickAnyColor(random);
  const paintContent = random.pickItem<Paint>([
    paintPhoto,
    paintPhoto,
    (x, y, z) =>
      paintPhoto(x + Math.sin(y * 5) / 5, y + Math.sin(x * 4) / 5, z),
    (x, y, z) => scaleColor(matColor, paintPhoto(x, y, z)[1]),
    (x, y, z) => paintPhoto(y, x, z).toReversed() as Color,
    (x, y, z) => (paintPhoto(x, y, z)[1] < 0.35 ? inkColor : matColor),
    (x, y, z) =>
      y > 0.25 && isOnText(x, y, 0.16) ? inkColor : paintPhoto(x, y, z),
  ]);
  const inset = Math.min(frameWidth + matWidth, shortSide * 0.6);

  const solids = [
    createSlab([halfWidth, halfHeight, depth], (x, y) => {
      const edgeDistance = Math.min(
        halfWidth - Math.abs(x),
        halfHeight - Math.abs(y),
      );
      return isOnStripe(edgeDistance, frameWidth / 2, 0.7)
        ? frameColor
        : scaleColor(frameColor, grooveShade);
    }),
    createSlab(
      [halfWidth - frameWidth, halfHeight - frameWidth, 1],
      (x, y, z) =>
        isInRectangle(x, y, halfWidth - inset, halfHeight - inset)
          ? paintContent(x, y, z)
          : matColor,
      {z: depth * 0.65, isCutout: true, edgeRadius: 0},
    ),
  ];
  if (random.sampleBoolean(0.1)) {
    const canvas = createSlab([halfWidth, halfHeight, depth], paintContent);
    return mountOnWall(random, [canvas]);
  }
  return (random.sampleBoolean(0.8) ? mountOnWall : standOnTable)(
    random,
    solids,
  );
};
