import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ToolScreen} from '../../components/screen/ToolScreen';
import {useServices} from '../../helpers/services';
import {ColorSchemeContext, MIN_TOUCH_SIZE, spacing} from '../../helpers/theme';
import type {ScreenParams} from '../../services/Navigator';
import {CameraContent} from './CameraContent';
import type {CameraMode} from './cameraMode';
import {messages} from './messages';
import {ModeSwitch} from './ModeSwitch';
import {UnsavedMarkersDialog} from './UnsavedMarkersDialog';
import {useCameraSession} from './useCameraSession';

/** In a shorter window the mode switch moves into the top bar, to leave room for the picture. */
const MIN_TALL_WINDOW_HEIGHT = 700;
const MODE_SWITCH_INSET = spacing.betweenCards + MIN_TOUCH_SIZE + 4;

export const Camera = ({
  mode: initialMode = 'lens',
  roomCheckId,
}: ScreenParams['Camera']) => {
  const {navigator} = useServices();
  const [mode, setMode] = useState(initialMode);
  const session = useCameraSession(mode, roomCheckId);
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;

  const confirmLeave = (action: () => void) =>
    session.hasUnsavedMarkers ? setPendingAction(() => action) : action();

  const selectMode = (nextMode: CameraMode) =>
    confirmLeave(() => {
      session.restartScan();
      setMode(nextMode);
    });

  // A step of a room check stays in its mode.
  const canSwitchMode =
    roomCheckId === undefined && !session.isGated && !session.isDenied;
  const modeSwitch = canSwitchMode && (
    <ModeSwitch mode={mode} onSelect={selectMode} isCompact={isCompact} />
  );
  // Until its photo is saved too, an AI result has no screen that says so.
  const isAiResultSaved = session.isSaved && session.scan?.imagePath === null;

  return (
    <ColorSchemeContext value="dark">
      <ToolScreen
        title={
          roomCheckId === undefined ? messages.title : messages.stepTitles[mode]
        }
        subtitle={isAiResultSaved ? messages.ai.resultSaved : undefined}
        isGated={session.isGated}
        isDimmed={mode === 'ir' && session.phase === 'running'}
        actions={isCompact && modeSwitch}
        onBack={() => confirmLeave(navigator.pop)}>
        <CameraContent
          mode={mode}
          session={session}
          topInset={canSwitchMode && !isCompact ? MODE_SWITCH_INSET : 0}
          confirmLeave={confirmLeave}
        />
        {!isCompact && <View style={styles.modeSwitch}>{modeSwitch}</View>}
      </ToolScreen>
      {pendingAction !== null && (
        <UnsavedMarkersDialog
          session={session}
          onContinue={pendingAction}
          onClose={() => setPendingAction(null)}
        />
      )}
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  modeSwitch: {
    position: 'absolute',
    top: spacing.betweenCards,
    alignSelf: 'center',
  },
});
