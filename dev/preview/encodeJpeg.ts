/** Returns base64. `quality` is from 0 to 1. */
export const encodeJpeg = (
  canvas: HTMLCanvasElement,
  quality: number,
): string =>
  canvas.toDataURL('image/jpeg', quality).replace(/^data:[^,]*,/, '');
