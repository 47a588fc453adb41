import * as tf from '@tensorflow/tfjs-core';
import {clipBox, type Detection} from '../box';
import {detectCocoObjects} from '../model/cocoObjects';
import {createInput, extractFeatures, loadNanoDet} from '../model/nanoDet';
import {
  fromRegionCoordinates,
  resampleRegion,
  type RgbImage,
} from '../model/rgbImage';
import {keepOneBoxPerObject} from '../keepOneBoxPerObject';

const INPUT_SIZE = {width: 416, height: 416};

const nanoDet = await loadNanoDet();

export const runTask = async (image: RgbImage): Promise<Detection[]> => {
  const sidePx = Math.max(image.width, image.height);
  const region = {
    x: 0,
    y: 0,
    w: sidePx / image.width,
    h: sidePx / image.height,
  };
  const input = await resampleRegion(image, region, INPUT_SIZE);
  const detections = tf.tidy(() =>
    detectCocoObjects(nanoDet, extractFeatures(nanoDet, createInput(input))),
  );
  return keepOneBoxPerObject(detections).map(detection => ({
    ...detection,
    ...clipBox(fromRegionCoordinates(detection, region)),
  }));
};
