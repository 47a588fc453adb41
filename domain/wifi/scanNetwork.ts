import {createHostClassifier} from './classifyHost';
import {HostTable} from './HostTable';
import {loadMacPrefixTable} from './macAddress';
import {browseMdns} from './mdnsDiscovery';
import type {
  NetworkScanOptions,
  NetworkScanResult,
  NetworkScanServices,
} from './networkScan';
import {ProgressReporter} from './ProgressReporter';
import type {ScanContext} from './scanContext';
import {getLimitations, getVisibleHosts} from './scanSnapshot';
import {getSubnet} from './subnet';
import {TaskScope} from './TaskScope';
import {probeHostPorts, sweepTcp} from './tcpProbes';
import {TcpTransport} from './TcpTransport';
import {
  lookUpHostname,
  queryGroups,
  queryHost,
  recordDatagram,
  sweepUdp,
} from './udpDiscovery';
import {UdpTransport} from './UdpTransport';

const inspectHost = async (context: ScanContext, ip: string) => {
  await Promise.all([
    probeHostPorts(context, ip),
    lookUpHostname(context, ip),
    queryHost(context, ip),
  ]);
  context.hosts.updateHost(ip, () => ({isInspected: true}));
};

/** Finds the live hosts of the phone's /24 and inspects each as soon as it answers. */
export const scanNetwork = async (
  {clock, tcpClient, udpClient, mdnsBrowser}: NetworkScanServices,
  {address, netmask, gateway, signal, onProgress}: NetworkScanOptions,
): Promise<NetworkScanResult> => {
  const getDevice = createHostClassifier(await loadMacPrefixTable(), gateway);
  const subnet = getSubnet(address, netmask);
  const scope = new TaskScope(clock);
  const context: ScanContext = {
    subnet,
    gateway,
    scope,
    tcp: new TcpTransport(tcpClient, scope),
    udp: new UdpTransport(udpClient, scope, datagram =>
      recordDatagram(context, datagram),
    ),
    hosts: new HostTable(subnet.targetIps, {
      onHostFound: ip => scope.startTask(() => inspectHost(context, ip)),
      onHostChanged: host => reporter.handleHostChange(host),
    }),
    silentProbeCounts: new Map(),
    answeredEndpoints: new Set(),
    filteringIps: new Set(),
    descriptionUrlsByIp: new Map(),
  };
  const reporter = new ProgressReporter({
    clock,
    context,
    getDevice,
    onProgress,
  });

  const stopScan = () => scope.close();
  signal.addEventListener('abort', stopScan);
  if (signal.aborted) {
    stopScan();
  }

  let hasMdnsError = false;
  scope.startTask(() =>
    Promise.all([
      queryGroups(context),
      browseMdns(context, mdnsBrowser, () => {
        hasMdnsError = true;
      }),
      sweepUdp(context),
      sweepTcp(context),
    ]),
  );
  try {
    await Promise.all([scope.waitUntilClosed(), reporter.reportUntilClosed()]);
  } finally {
    stopScan();
    signal.removeEventListener('abort', stopScan);
  }

  const isComplete = !signal.aborted;
  const devices = getVisibleHosts(context).map(getDevice);
  if (isComplete) {
    onProgress({fraction: 1, devices});
  }
  return {
    devices,
    limitations: getLimitations(context, {isComplete, hasMdnsError}),
  };
};
