import html2canvas from 'html2canvas-pro';
import type {ViewCapture} from '../../services/ViewCapture';
import {encodeJpeg} from './encodeJpeg';

// html2canvas draws a word letter by letter when a direction isolate ends on it, which breaks Arabic shaping.
const detachIsolates = (clone: Document, element: HTMLElement) => {
  const textNodes = clone.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode as Text;
    node.data = node.data.replaceAll('\u2069', '\u200B\u2069');
  }
};

export const browserViewCapture: ViewCapture = {
  captureJpeg: async view => {
    // In react-native-web, a view's ref is its DOM element.
    const canvas = await html2canvas(view as unknown as HTMLElement, {
      onclone: detachIsolates,
      logging: false,
    });
    return encodeJpeg(canvas, 0.9);
  },
};
