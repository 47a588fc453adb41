export const ROOM_SIZE = {width: 600, height: 800};

type Context = CanvasRenderingContext2D;
type Shape = [
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius?: number,
];

const repeatShape = (count: number, createShape: (index: number) => Shape) =>
  Array.from({length: count}, (_, index) => createShape(index));

const walls: Shape[] = [
  ['#B5A995', 0, 0, 600, 800],
  ...repeatShape(15, index => ['#AEA28D', index * 40, 205, 18, 595]),
  ['#C9C2B5', 0, 0, 600, 196],
  ['#DDD7CB', 0, 196, 600, 10],
];

const smokeDetector: Shape[] = [
  ['#EFECE5', 336, 128, 108, 30, 14],
  ['#D9D5CB', 350, 148, 80, 26, 13],
  ...repeatShape(6, index => ['#7C776D', 352 + index * 13.5, 139, 8, 4, 2]),
  ['#25231F', 400, 155, 10, 10, 5],
];

const pictureFrame: Shape[] = [
  ['#33281E', 112, 262, 152, 118, 2],
  ['#EDE7DA', 120, 270, 136, 102],
  ['#8FAEB6', 130, 280, 116, 82],
  ['#E2C48B', 208, 292, 20, 20, 10],
  ['#54767F', 130, 330, 116, 32],
];

const furniture: Shape[] = [
  ['#5B4636', -20, 440, 310, 200, 18],
  ['#F0EBE1', 70, 492, 180, 70, 28],
  ['#DAD3C6', -20, 548, 326, 280, 26],
  ['#4E6570', -20, 660, 330, 160, 12],
  ['#4C3726', 340, 492, 190, 320],
  ['#6A4E35', 330, 480, 210, 16, 3],
  ...repeatShape(3, index => ['#5A422E', 352, 510 + index * 84, 166, 72, 4]),
  ...repeatShape(3, index => ['#A98E5F', 418, 542 + index * 84, 34, 6, 3]),
  ['#15181B', 348, 424, 110, 56, 10],
];

/** A hotel room with a smoke detector, a picture and a clock. */
export const drawRoom = (context: Context) => {
  const shapes = [...walls, ...smokeDetector, ...pictureFrame, ...furniture];
  for (const [color, x, y, width, height, radius] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius ?? 0);
    context.fill();
  }
  context.fillStyle = '#8FA9A6';
  context.font = '26px sans-serif';
  context.fillText('21:42', 358, 461);
};
