export const messages = {
  title: 'Photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  hint: 'Pinch or double-tap to zoom',
};
