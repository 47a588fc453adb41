// Runs the app's Wi-Fi scanner on Node's sockets.
import {networkInterfaces} from 'node:os';
import {isDeviceFlagged} from '../../domain/wifi/networkDevice';
import {systemClock} from '../../native/systemClock';
import {measureScan, type ScanReport} from './measureScan';
import {createNodeMdnsBrowser} from './nodeMdnsBrowser';
import {createNodeTcpClient} from './nodeTcpClient';
import {createNodeUdpClient} from './nodeUdpClient';
import {parseScanArguments} from './parseScanArguments';

const USAGE =
  'Usage: npm run scan -- --address IP --netmask MASK [--gateway IP] [--json]';
const USAGE_EXIT_CODE = 2;

const readArguments = () => {
  const localIps = Object.values(networkInterfaces()).flatMap(
    (addresses = []) => addresses.map(({address}) => address),
  );
  try {
    return parseScanArguments(process.argv.slice(2), localIps);
  } catch (error) {
    console.error(
      `${error instanceof Error ? error.message : error}\n${USAGE}`,
    );
    return process.exit(USAGE_EXIT_CODE);
  }
};

const printReport = ({devices, limitations, durationMs}: ScanReport) => {
  for (const device of devices) {
    const columns = [
      device.ip.padEnd(15),
      device.kind.padEnd(12),
      device.vendor,
      device.friendlyName ?? device.model ?? device.hostname,
      device.openPorts.length > 0 && `ports ${device.openPorts.join(',')}`,
    ];
    console.log(
      isDeviceFlagged(device) ? '!' : ' ',
      columns.filter(Boolean).join('  '),
    );
    device.evidence.forEach(({type, detail}) =>
      console.log(`    ${type} ${detail ?? ''}`),
    );
  }
  const flagCount = devices.filter(isDeviceFlagged).length;
  console.log(
    `Devices: ${devices.length}, flagged: ${flagCount}, duration: ${durationMs} ms`,
  );
  if (limitations.length > 0) {
    console.log(`Limitations: ${limitations.join(', ')}`);
  }
};

const runScan = async () => {
  const {isJson, ...connection} = readArguments();
  const controller = new AbortController();
  process.once('SIGINT', () => controller.abort());
  const report = await measureScan(
    {
      clock: systemClock,
      tcpClient: createNodeTcpClient(connection.address),
      udpClient: createNodeUdpClient(connection.address),
      mdnsBrowser: createNodeMdnsBrowser(connection.address),
    },
    {...connection, signal: controller.signal},
  );
  if (isJson) {
    console.log(JSON.stringify(report));
  } else {
    printReport(report);
  }
};

runScan();
