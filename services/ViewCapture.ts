import type {View} from 'react-native';

export interface ViewCapture {
  /**
   * Renders a mounted view, which needs `collapsable={false}`, to a base64
   * JPEG at the screen's pixel density. Writes no file.
   */
  captureJpeg(view: View): Promise<string>;
}
