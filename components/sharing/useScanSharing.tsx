import {useCallback, useRef, useState} from 'react';
import type {View} from 'react-native';
import type {Scan} from '../../domain/scans/scan';
import {useServices} from '../../helpers/services';
import {loadScan} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {Dialog} from '../Dialog';
import {createShareText} from './createShareText';
import {messages} from './messages';
import {SharedImage} from './SharedImage';

/** Lets the photo's last frame reach the screen before it is captured. */
const DRAW_DELAY_MS = 100;

/** Render `sharingViews` as a sibling of the `Screen`. */
export const useScanSharing = () => {
  const {clock, sharing, viewCapture} = useServices();
  const dispatch = useAppDispatch();
  const imageView = useRef<View>(null);
  const [imageRequest, setImageRequest] = useState<{
    scan: Scan;
    onLoadEnd(): void;
  } | null>(null);
  const [failedScanId, setFailedScanId] = useState<string | null>(null);

  const captureImage = useCallback(
    async (scan: Scan) => {
      await new Promise<void>(resolve =>
        setImageRequest({
          scan,
          onLoadEnd: () => clock.startTimer(DRAW_DELAY_MS, resolve),
        }),
      );
      try {
        return (
          imageView.current &&
          (await viewCapture.captureJpeg(imageView.current))
        );
      } finally {
        setImageRequest(null);
      }
    },
    [clock, viewCapture],
  );

  const openShareSheet = useCallback(
    async (scanId: string) => {
      const scan = await dispatch(loadScan(scanId));
      if (scan === null) {
        throw new Error(`Scan ${scanId} is unreadable.`);
      }
      const base64 = scan.imagePath === null ? null : await captureImage(scan);
      await sharing.share({
        message: createShareText(scan),
        file:
          base64 === null
            ? undefined
            : {
                fileName: 'camera-finder-photo.jpg',
                mimeType: 'image/jpeg',
                base64,
              },
      });
    },
    [captureImage, dispatch, sharing],
  );

  const shareScan = useCallback(
    (scanId: string) =>
      openShareSheet(scanId).catch(() => setFailedScanId(scanId)),
    [openShareSheet],
  );

  const {title, text, retry} = messages.failed;
  const sharingViews = (
    <>
      {imageRequest && (
        <SharedImage
          key={imageRequest.scan.id}
          ref={imageView}
          {...imageRequest}
        />
      )}
      {failedScanId !== null && (
        <Dialog
          title={title}
          text={text}
          actions={[
            {label: retry, onPress: () => openShareSheet(failedScanId)},
          ]}
          onClose={() => setFailedScanId(null)}
        />
      )}
    </>
  );

  return {shareScan, sharingViews};
};
