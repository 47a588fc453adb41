import {useState} from 'react';
import {createMarkers} from '../../domain/optical/annotations';
import {
  getFrozenPhotoRect,
  type ViewfinderLayout,
} from '../../domain/optical/getFrozenPhotoRect';
import {
  clamp,
  intersectRects,
  toPhotoPoint,
} from '../../domain/optical/photoGeometry';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {cameraPositions, type MarkerTool} from './cameraMode';
import {CandidateRing} from './CandidateRing';
import {LivePreview} from './LivePreview';
import {messages} from './messages';
import {Picture} from './Picture';
import {TouchSurface} from './TouchSurface';
import type {LiveCamera} from './useLiveCamera';
import type {MarkedFrame} from './useMarkedFrame';
import {ZoomButton} from './ZoomButton';

interface MarkerPictureProps {
  tool: MarkerTool;
  camera: LiveCamera;
  markedFrame: MarkedFrame;
  layout: ViewfinderLayout;
  shouldTorchBeOn: boolean;
  isMarkingDisabled: boolean;
}

/** Beyond this, digital zoom only blurs a specular highlight. */
const MAX_USEFUL_ZOOM = 8;

export const MarkerPicture = ({
  tool,
  camera,
  markedFrame: {frozen, points, activity, addMarker},
  layout,
  shouldTorchBeOn,
  isMarkingDisabled,
}: MarkerPictureProps) => {
  const [zoom, setZoom] = useState(1);
  const {status} = camera;
  const canZoom = tool === 'lens' && frozen === null && activity === 'idle';
  const maxZoom =
    status.state === 'ready' ? Math.min(status.maxZoom, MAX_USEFUL_ZOOM) : 1;
  const photoRect = frozen
    ? getFrozenPhotoRect(frozen.frame.size, layout, frozen.candidates)
    : layout.viewport;
  const unmarkedCandidates = (frozen?.candidates ?? []).filter(
    candidate => !points.includes(candidate),
  );
  // Further taps count while the first tap's frame is being captured.
  const acceptsMarkers =
    frozen !== null ||
    points.length > 0 ||
    (camera.isReady && activity === 'idle');
  useAnnouncement(frozen && messages.describeMarkerCount(points.length));

  return (
    <>
      <Picture
        frame={frozen?.frame ?? null}
        photoRect={photoRect}
        uncoveredArea={layout.uncoveredArea}
        markers={createMarkers(points)}>
        <LivePreview
          camera={camera}
          position={cameraPositions[tool]}
          shouldTorchBeOn={shouldTorchBeOn}
          zoom={zoom}
        />
      </Picture>
      <TouchSurface
        visibleRect={intersectRects(photoRect, {
          ...layout.viewport,
          height: layout.uncoveredArea.y + layout.uncoveredArea.height,
        })}
        isDisabled={isMarkingDisabled || !acceptsMarkers}
        onTap={point => addMarker(toPhotoPoint(point, photoRect))}
        onPinch={scaleChange =>
          canZoom &&
          setZoom(current => clamp(current * scaleChange, 1, maxZoom))
        }
      />
      {unmarkedCandidates.map(candidate => (
        <CandidateRing
          key={`${candidate.x},${candidate.y}`}
          candidate={candidate}
          photoRect={photoRect}
          onPress={() => addMarker(candidate)}
        />
      ))}
      {canZoom && maxZoom > 1 && (
        <ZoomButton zoom={zoom} maxZoom={maxZoom} onChange={setZoom} />
      )}
    </>
  );
};
