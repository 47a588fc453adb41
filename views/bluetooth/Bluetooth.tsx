import {useState} from 'react';
import {ToolScreen} from '../../components/screen/ToolScreen';
import {SCAN_DURATION_SEC} from '../../domain/bluetooth/scanBluetooth';
import type {SortOrder} from '../../domain/bluetooth/sortDevices';
import type {ScreenParams} from '../../services/Navigator';
import {BluetoothProgress} from './BluetoothProgress';
import {BluetoothResult} from './BluetoothResult';
import {BluetoothStart} from './BluetoothStart';
import {messages} from './messages';
import {useBluetoothScan} from './useBluetoothScan';

export const Bluetooth = ({roomCheckId}: ScreenParams['Bluetooth']) => {
  const {session, problem, remainingSec, startScan, stopScan} =
    useBluetoothScan(roomCheckId);
  const {scan, phase, isGated} = session;
  const [sortOrder, setSortOrder] = useState<SortOrder>('flaggedFirst');
  const listProps = scan?.result.tool === 'bluetooth' && {
    scan,
    devices: scan.result.devices,
    sortOrder,
    onSort: setSortOrder,
  };
  const countdown =
    remainingSec === null
      ? messages.waiting
      : messages.describeCountdown(remainingSec);

  return (
    <ToolScreen
      title={messages.title}
      subtitle={phase === 'running' ? countdown : undefined}
      isGated={isGated}>
      {scan === null && (
        <BluetoothStart
          problem={problem}
          roomCheckId={roomCheckId}
          isStarting={phase === 'starting'}
          onStart={startScan}
        />
      )}
      {phase === 'running' && listProps && (
        <BluetoothProgress
          {...listProps}
          remainingSec={remainingSec ?? SCAN_DURATION_SEC}
          onStop={stopScan}
        />
      )}
      {phase === 'finished' && listProps && (
        <BluetoothResult {...listProps} onRestart={startScan} />
      )}
    </ToolScreen>
  );
};
