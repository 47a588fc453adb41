import {getBoxCenter} from '../../domain/optical/annotations';
import {getFrozenPhotoRect} from '../../domain/optical/getFrozenPhotoRect';
import type {Scan} from '../../domain/scans/scan';
import {saveScan} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {AiRequestPanel} from './AiRequestPanel';
import {AiResultPanel} from './AiResultPanel';
import {cameraPositions} from './cameraMode';
import {CameraUnavailable} from './CameraUnavailable';
import {LivePreview} from './LivePreview';
import {Picture} from './Picture';
import {useAiAnalysis} from './useAiAnalysis';
import type {CameraSession} from './useCameraSession';
import {useLiveCamera} from './useLiveCamera';
import {useViewfinderLayout} from './useViewfinderLayout';
import {Viewfinder} from './Viewfinder';

interface AiModeProps {
  scan: Scan;
  session: CameraSession;
  topInset: number;
}

export const AiMode = ({scan, session, topInset}: AiModeProps) => {
  const dispatch = useAppDispatch();
  const camera = useLiveCamera();
  const layout = useViewfinderLayout(topInset);
  const {state, analyzeFrame, resumePreview} = useAiAnalysis(session, camera);
  const {frame} = state;

  if (camera.isUnavailable && frame === null) {
    return <CameraUnavailable mode="ai" camera={camera} topInset={topInset} />;
  }

  const boxes = scan.result.tool === 'ai' ? scan.result.boxes : [];
  const panel =
    session.phase === 'finished' ? (
      <AiResultPanel
        scan={scan}
        onRetake={session.restartScan}
        onSavePhoto={() => dispatch(saveScan(scan.id, {}, frame?.jpegBase64))}
      />
    ) : (
      <AiRequestPanel
        state={state}
        isCameraReady={camera.isReady}
        onAnalyze={analyzeFrame}
        onResumePreview={resumePreview}
      />
    );

  return (
    <Viewfinder layout={layout} panel={panel}>
      <Picture
        frame={frame}
        photoRect={
          frame === null
            ? layout.viewport
            : getFrozenPhotoRect(frame.size, layout, boxes.map(getBoxCenter))
        }
        uncoveredArea={layout.uncoveredArea}
        boxes={boxes}>
        <LivePreview camera={camera} position={cameraPositions.ai} />
      </Picture>
    </Viewfinder>
  );
};
