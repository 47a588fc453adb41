import type {Sharing} from '../../services/Sharing';

/** Shows beside the phone what the share sheet would have received. */
export const showSharedContent = ({
  message,
  file,
}: Parameters<Sharing['share']>[0]) => {
  const text = Object.assign(document.createElement('pre'), {
    textContent: message,
  });
  const link =
    file &&
    Object.assign(document.createElement('a'), {
      href: `data:${file.mimeType};base64,${file.base64}`,
      download: file.fileName,
      textContent: file.fileName,
    });
  window.parent.document
    .getElementById('share-sheet')
    ?.replaceChildren(text, link ?? '');
};
