import {Buffer} from 'buffer';
import type {Image} from 'react-native-nitro-image';
import type {CameraPhotoOutput} from 'react-native-vision-camera';
import type {CameraFrame, CaptureOptions} from '../../services/Camera';
import {convertToLuminance} from './convertToLuminance';

/** nitro-image takes the quality in percent. */
const MAX_JPEG_QUALITY = 100;

// Also at an unchanged size: on iOS only resizing draws the pixels upright.
const resizeImage = (image: Image, longSidePx: number): Promise<Image> => {
  const scale = Math.min(1, longSidePx / Math.max(image.width, image.height));
  return image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
};

/** Encodes the JPEG from pixels, which drops the camera's metadata, and writes no file. */
export const captureFrame = async (
  photoOutput: CameraPhotoOutput,
  {longSidePx, jpegQuality, luminanceLongSidePx}: CaptureOptions,
): Promise<CameraFrame> => {
  // Disposed together: on Android a resized image can share its source's bitmap.
  const nativeObjects: {dispose(): void}[] = [];
  const trackObject = <NativeObject extends {dispose(): void}>(
    nativeObject: NativeObject,
  ) => {
    nativeObjects.push(nativeObject);
    return nativeObject;
  };
  try {
    const photo = trackObject(
      await photoOutput.capturePhoto(
        {flashMode: 'off', enableShutterSound: false},
        {},
      ),
    );
    const fullImage = trackObject(await photo.toImageAsync());
    const image = trackObject(await resizeImage(fullImage, longSidePx));
    const smallImage = trackObject(
      await resizeImage(image, luminanceLongSidePx),
    );
    const jpeg = await image.toEncodedImageDataAsync(
      'jpg',
      Math.round(jpegQuality * MAX_JPEG_QUALITY),
    );
    const pixelData = await smallImage.toRawPixelDataAsync();
    return {
      jpegBase64: Buffer.from(jpeg.buffer).toString('base64'),
      size: {width: image.width, height: image.height},
      computeLuminance: () => convertToLuminance(pixelData),
    };
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.dispose());
  }
};
