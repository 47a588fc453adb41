import {encode} from 'dns-packet';
import {
  createHttpResponder,
  createOnvifResponder,
  createPpppResponder,
  createRtspResponder,
  createSsdpResponder,
  silentPort,
} from '../../dev/fakes/lan/responders';
import {
  createProxiedHosts,
  crowdedHosts,
  router,
} from '../../dev/fakes/lan/sampleLans';
import {
  createLan,
  getFlaggedIps,
  getIps,
  runScan,
} from '../../dev/scan/simulatedScan';

const ip = '192.168.1.64';
const apartmentCameraIps = ['192.168.1.64', '192.168.1.187'];
const rtspCamera = {ip, tcpPorts: {554: createRtspResponder()}};

const scanHost = async host => {
  const {devices} = await runScan(createLan([router, host]));
  return devices.find(device => device.ip === host.ip);
};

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
      createLan(createProxiedHosts([router, rtspCamera], imitation)),
    );

    expect(getIps(devices)).toEqual(['192.168.1.1', ip]);
    expect(limitations).toEqual(['proxiedResponses']);
  });

  test('has few devices when no real one answers', async () => {
    const {limitations} = await runScan(
      createLan(createProxiedHosts([router], imitation)),
    );

    expect(limitations).toEqual(['fewDevices', 'proxiedResponses']);
  });

  test('shows no flag while the scan runs', async () => {
    const {reports} = await runScan(
      createLan(createProxiedHosts([router], imitation)),
    );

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
