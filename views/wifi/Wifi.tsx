import {ToolScreen} from '../../components/screen/ToolScreen';
import type {ScreenParams} from '../../services/Navigator';
import {messages} from './messages';
import {useWifiConnection} from './useWifiConnection';
import {useWifiScan} from './useWifiScan';
import {WifiProgress} from './WifiProgress';
import {WifiResult} from './WifiResult';
import {WifiStart} from './WifiStart';

export const Wifi = ({roomCheckId}: ScreenParams['Wifi']) => {
  const {session, progressFraction, isAccessDenied, startScan, stopScan} =
    useWifiScan(roomCheckId);
  const {scan, phase, isGated} = session;
  const connection = useWifiConnection(phase);

  const getNetworkName = () => {
    if (scan !== null) {
      return scan.networkName ?? messages.unknownNetwork;
    }
    if (connection === null) {
      return messages.notConnected;
    }
    return connection && (connection.ssid ?? messages.unknownNetwork);
  };

  const getStartState = () => {
    if (connection === null) {
      return 'noWifi';
    }
    return isAccessDenied ? 'accessDenied' : 'ready';
  };

  return (
    <ToolScreen
      title={messages.title}
      subtitle={getNetworkName()}
      isGated={isGated}>
      {scan === null && (
        <WifiStart
          state={getStartState()}
          isStarting={phase === 'starting'}
          onStart={startScan}
        />
      )}
      {phase === 'running' && scan?.result.tool === 'wifi' && (
        <WifiProgress
          scan={scan}
          result={scan.result}
          fraction={progressFraction}
          onStop={stopScan}
        />
      )}
      {phase === 'finished' && scan !== null && (
        <WifiResult scan={scan} onRestart={startScan} />
      )}
    </ToolScreen>
  );
};
