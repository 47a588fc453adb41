import {encode} from 'dns-packet';
import {FakeLan} from '../../dev/fakes/lan/FakeLan';
import {
  createHttpResponder,
  createOnvifResponder,
  createPpppResponder,
  createRtspResponder,
  createSsdpResponder,
  silentPort,
} from '../../dev/fakes/lan/responders';
import {
  apartmentHosts,
  cameraFreeHosts,
  crowdedHosts,
  isolatedHosts,
  router,
  sampleConnection,
} from '../../dev/fakes/lan/sampleLans';
import {systemClock} from '../../native/systemClock';
import {isDeviceFlagged, networkDeviceSchema} from './networkDevice';
import {scanNetwork} from './scanNetwork';

const ip = '192.168.1.64';
const apartmentCameraIps = ['192.168.1.64', '192.168.1.187'];
const rtspCamera = {ip, tcpPorts: {554: createRtspResponder()}};

const createLan = hosts => new FakeLan(systemClock, hosts);
const getIps = devices => devices.map(device => device.ip);
const getFlaggedIps = devices => getIps(devices.filter(isDeviceFlagged));

const startScan = (lan, options = {}) => {
  const controller = new AbortController();
  const reports = [];
  const startMs = Date.now();
  const result = scanNetwork(lan, {
    ...sampleConnection,
    signal: controller.signal,
    onProgress: progress =>
      reports.push({...progress, timeMs: Date.now() - startMs}),
    ...options,
  });
  return {result, reports, stop: () => controller.abort()};
};

const runScan = async (lan, options) => {
  const {result, reports} = startScan(lan, options);
  await jest.runAllTimersAsync();
  return {...(await result), reports};
};

const scanHost = async host => {
  const {devices} = await runScan(createLan([router, host]));
  return devices.find(device => device.ip === host.ip);
};

/** A gateway that answers like `imitation` for every address without a real host. */
const createProxiedLan = (realHosts, imitation) =>
  createLan([
    ...realHosts,
    ...Array.from({length: 254}, (_, index) => ({
      ...imitation,
      ip: `192.168.1.${index + 1}`,
    })).filter(host => !getIps(realHosts).includes(host.ip)),
  ]);

beforeEach(() => jest.useFakeTimers());

describe('an apartment', () => {
  test('every device is listed in address order with its kind', async () => {
    const {devices} = await runScan(createLan(apartmentHosts));

    expect(devices.map(device => `${device.ip} ${device.kind}`)).toEqual([
      '192.168.1.1 router',
      '192.168.1.12 tv',
      '192.168.1.23 speaker',
      '192.168.1.37 printer',
      '192.168.1.64 camera',
      '192.168.1.105 phone',
      '192.168.1.118 smartHome',
      '192.168.1.151 unidentified',
      '192.168.1.187 camera',
    ]);
  });

  test('every device fits the stored format', async () => {
    const {devices} = await runScan(createLan(apartmentHosts));

    expect(
      devices.filter(device =>
        networkDeviceSchema.isValidSync(device, {strict: true}),
      ),
    ).toHaveLength(9);
  });

  test('a camera has its vendor, model, ports and badges', async () => {
    const {devices} = await runScan(createLan(apartmentHosts));

    expect(devices[4]).toMatchObject({
      vendor: 'Hikvision',
      model: 'DS-2CD2443G0-IW',
      openPorts: [80, 554, 8000],
      cameraBrand: true,
      streamPort: true,
      cameraFingerprint: true,
    });
  });

  test('without cameras, nothing is flagged and there is no limitation', async () => {
    const {devices, limitations} = await runScan(createLan(cameraFreeHosts));

    expect([getFlaggedIps(devices), limitations]).toEqual([[], []]);
  });

  test('without multicast, the result is the same', async () => {
    const {devices} = await runScan(createLan(apartmentHosts));
    const lan = createLan(apartmentHosts);
    lan.allowsMulticast = false;

    expect(await runScan(lan)).toMatchObject({devices, limitations: []});
  });

  test('only OPTIONS and GET requests without credentials are sent', async () => {
    const lan = createLan(apartmentHosts);
    await runScan(lan);
    const {requests} = lan.tcpClient;

    expect(new Set(requests.map(request => request.split(' ')[0]))).toEqual(
      new Set(['OPTIONS', 'GET']),
    );
    expect(requests.join()).not.toMatch(/authorization/i);
  });

  test('no socket stays open', async () => {
    const lan = createLan(apartmentHosts);
    await runScan(lan);

    expect([lan.tcpClient.connectionCount, lan.udpClient.socketCount]).toEqual([
      0, 0,
    ]);
  });
});

describe('progress', () => {
  test('the fraction rises from 0 to 1 in small steps', async () => {
    const {reports} = await runScan(createLan(apartmentHosts));
    const fractions = reports.map(({fraction}) => fraction);
    const steps = fractions
      .slice(1)
      .map((fraction, index) => fraction - fractions[index]);

    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    expect(steps.filter(step => step < 0 || step > 0.1)).toEqual([]);
  });

  test('reports come every 200 ms, and at once for the first flag', async () => {
    const {reports} = await runScan(createLan(apartmentHosts));

    expect(
      reports
        .slice(0, 4)
        .map(({timeMs, devices}) => [timeMs, getFlaggedIps(devices)]),
    ).toEqual([
      [0, []],
      [12, [ip]],
      [200, [ip]],
      [400, [ip]],
    ]);
  });
});

describe('stopping', () => {
  test('resolves at once with the devices found so far', async () => {
    const {result, stop} = startScan(createLan(apartmentHosts));
    await jest.advanceTimersByTimeAsync(100);
    stop();

    expect(getFlaggedIps((await result).devices)).toEqual([ip]);
  });

  test('contacts no further address, reports no more and closes every socket', async () => {
    const lan = createLan(apartmentHosts);
    const {reports, stop} = startScan(lan);
    await jest.advanceTimersByTimeAsync(100);
    stop();
    lan.contactedIps.clear();
    reports.length = 0;
    await jest.runAllTimersAsync();

    expect([...lan.contactedIps, ...reports]).toEqual([]);
    expect([lan.tcpClient.connectionCount, lan.udpClient.socketCount]).toEqual([
      0, 0,
    ]);
  });

  test('a signal that is already aborted sends nothing', async () => {
    const lan = createLan(apartmentHosts);
    const {result, stop} = startScan(lan);
    stop();

    expect(await result).toEqual({devices: [], limitations: []});
    expect(lan.contactedIps.size).toBe(0);
  });

  test('a scan right after a stopped one is complete and stays within 32 connections', async () => {
    const lan = createLan(apartmentHosts);
    const {stop} = startScan(lan);
    await jest.advanceTimersByTimeAsync(500);
    stop();
    const {devices} = await runScan(lan);

    expect(getFlaggedIps(devices)).toEqual(apartmentCameraIps);
    expect(lan.tcpClient.peakConnectionCount).toBe(32);
  });

  test('an error in onProgress rejects the scan', async () => {
    const onProgress = () => {
      throw new Error('Render failed');
    };

    await expect(
      startScan(createLan(apartmentHosts), {onProgress}).result,
    ).rejects.toThrow('Render failed');
  });
});

describe('limitations', () => {
  test('a network with only the gateway has few devices', async () => {
    expect((await runScan(createLan(isolatedHosts))).limitations).toEqual([
      'fewDevices',
    ]);
  });

  test('sockets are blocked when no probe leaves the phone', async () => {
    const lan = createLan(apartmentHosts);
    lan.isBlocked = true;

    expect((await runScan(lan)).limitations).toEqual(['socketsBlocked']);
  });

  test('a larger subnet is reported', async () => {
    const {limitations} = await runScan(createLan(apartmentHosts), {
      netmask: '255.255.0.0',
    });

    expect(limitations).toEqual(['largerSubnet']);
  });

  test('a smaller subnet is not left, even for hosts that answer multicast', async () => {
    const lan = createLan(apartmentHosts);
    const {devices} = await runScan(lan, {netmask: '255.255.255.192'});

    expect(getIps(devices).at(-1)).toBe('192.168.1.37');
    expect(lan.contactedIps).not.toContain(ip);
  });

  test('discovery failed when the mDNS browser reports an error', async () => {
    const lan = createLan(apartmentHosts);
    jest
      .spyOn(lan.mdnsBrowser, 'browse')
      .mockImplementation((_types, _onService, onError) => {
        onError(new Error('NSD is unavailable'));
        return () => {};
      });

    expect((await runScan(lan)).limitations).toEqual(['discoveryFailed']);
  });

  test('discovery failed when no UDP socket opens', async () => {
    const lan = createLan(apartmentHosts);
    jest
      .spyOn(lan.udpClient, 'openSocket')
      .mockRejectedValue(new Error('EMFILE'));

    expect((await runScan(lan)).limitations).toEqual(['discoveryFailed']);
  });
});

describe.each([
  ['accepts every port', {otherTcpPorts: 'accept'}],
  ['refuses every port', {otherTcpPorts: 'refuse'}],
  ['accepts only port 554', {tcpPorts: {554: silentPort}}],
  [
    'serves a captive portal',
    {otherTcpPorts: 'drop', tcpPorts: {80: createHttpResponder('portal')}},
  ],
])('a gateway that %s for every address', (_behavior, imitation) => {
  test('leaves only the real devices listed', async () => {
    const {devices, limitations} = await runScan(
      createProxiedLan([router, rtspCamera], imitation),
    );

    expect(getIps(devices)).toEqual(['192.168.1.1', ip]);
    expect(limitations).toEqual(['proxiedResponses']);
  });

  test('has few devices when no real one answers', async () => {
    const {limitations} = await runScan(createProxiedLan([router], imitation));

    expect(limitations).toEqual(['fewDevices', 'proxiedResponses']);
  });

  test('shows no flag while the scan runs', async () => {
    const {reports} = await runScan(createProxiedLan([router], imitation));

    expect(reports.flatMap(({devices}) => getFlaggedIps(devices))).toEqual([]);
  });
});

describe('difficult hosts', () => {
  test('a host that accepts every port is listed without ports or flags', async () => {
    expect(await scanHost({ip, otherTcpPorts: 'accept'})).toMatchObject({
      kind: 'unidentified',
      openPorts: [],
      evidence: [],
    });
  });

  test('a host that accepts every port is flagged when it answers RTSP', async () => {
    const device = await scanHost({...rtspCamera, otherTcpPorts: 'accept'});

    expect(device.evidence).toEqual([{type: 'rtspServer', detail: '554'}]);
  });

  test('a camera that drops everything but port 554 is flagged', async () => {
    const device = await scanHost({
      ip,
      otherTcpPorts: 'drop',
      tcpPorts: {554: silentPort},
    });

    expect(device.evidence).toEqual([{type: 'streamPort', detail: '554'}]);
  });

  const ppppCamera = {
    ip,
    otherTcpPorts: 'drop',
    ignoresMulticast: true,
    udpPorts: {32108: createPpppResponder('FTYC')},
  };

  test('a camera that answers only unicast PPPP is flagged', async () => {
    expect((await scanHost(ppppCamera)).evidence).toEqual([
      {type: 'ppppReply', detail: 'FTYC'},
    ]);
  });

  test('a PPPP reply that is 1.5 s late still counts', async () => {
    expect((await scanHost({...ppppCamera, latencyMs: 1500})).kind).toBe(
      'camera',
    );
  });

  test('a PPPP camera is found when sends to unused addresses close their sockets', async () => {
    const lan = createLan([router, ppppCamera]);
    lan.udpClient.failsForUnusedAddresses = true;

    expect(getFlaggedIps((await runScan(lan)).devices)).toEqual([ip]);
  });

  test('a camera that answers only unicast ONVIF is flagged', async () => {
    const device = await scanHost({
      ...ppppCamera,
      udpPorts: {3702: createOnvifResponder('NVT', 'X1')},
    });

    expect(device.evidence).toEqual([{type: 'onvifReply', detail: 'X1'}]);
  });

  test('a camera that answers only on the second pass has its stream port found', async () => {
    expect(
      (await scanHost({...rtspCamera, droppedConnectCount: 1})).openPorts,
    ).toEqual([554]);
  });

  test.each([
    ['fast', 'x'.repeat(4096)],
    ['slow', 'x'],
  ])(
    'a %s reply that never ends is cut and its headers count',
    async (_speed, chunk) => {
      const sendEndlessReply = function* () {
        yield 'HTTP/1.1 200 OK\r\nServer: uc-httpd 1.0.0\r\n\r\n';
        while (true) {
          yield chunk;
        }
      };

      expect(
        (await scanHost({ip, tcpPorts: {80: sendEndlessReply}})).vendor,
      ).toBe('Xiongmai');
    },
  );

  test('a malformed reply costs only its own evidence', async () => {
    const udpPorts = {
      5353: () => Uint8Array.of(0xff, 0xff),
      32108: createPpppResponder('FTYC'),
    };

    expect((await scanHost({ip, udpPorts})).kind).toBe('camera');
  });

  test('a gateway is not flagged for a camera service type that it relays', async () => {
    const reply = encode({
      type: 'response',
      answers: [
        {
          type: 'PTR',
          name: '_services._dns-sd._udp.local',
          data: '_axis-video._tcp.local',
        },
      ],
    });
    const {devices} = await runScan(
      createLan([{...router, udpPorts: {5353: () => reply}}]),
    );

    expect(devices).toMatchObject([{kind: 'router', evidence: []}]);
  });

  test('a description on another host is not fetched', async () => {
    const lan = createLan([
      {ip, udpPorts: {1900: createSsdpResponder('http://203.0.113.5/a.xml')}},
    ]);
    await runScan(lan);

    expect(lan.contactedIps).not.toContain('203.0.113.5');
  });
});

describe('250 live hosts', () => {
  test('are all listed, with only the cameras and the open stream port flagged', async () => {
    const {devices, limitations} = await runScan(createLan(crowdedHosts));

    expect([devices.length, limitations]).toEqual([250, []]);
    expect(getFlaggedIps(devices)).toEqual([
      '192.168.1.5',
      ...apartmentCameraIps,
    ]);
  });

  test('are all listed when none says anything about itself', async () => {
    const {devices} = await runScan(
      createLan(getIps(crowdedHosts).map(hostIp => ({ip: hostIp}))),
    );

    expect(devices).toHaveLength(250);
  });

  test('use at most 32 connections and 64 UDP sockets', async () => {
    const lan = createLan(crowdedHosts);
    await runScan(lan);

    expect([
      lan.tcpClient.peakConnectionCount,
      lan.udpClient.peakSocketCount,
    ]).toEqual([32, 64]);
  });
});
