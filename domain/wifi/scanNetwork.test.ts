import {
  apartmentHosts,
  cameraFreeHosts,
  isolatedHosts,
} from '../../dev/fakes/lan/sampleLans';
import {
  createLan,
  getFlaggedIps,
  getIps,
  runScan,
  startScan,
} from '../../dev/scan/simulatedScan';
import {networkDeviceSchema} from './networkDevice';

const ip = '192.168.1.64';
const apartmentCameraIps = ['192.168.1.64', '192.168.1.187'];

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
    const lan = createLan(apartmentHosts);
    const {result, stop} = startScan(lan);
    await lan.clock.runTimers(100);
    stop();

    expect(getFlaggedIps((await result).devices)).toEqual([ip]);
  });

  test('contacts no further address, reports no more and closes every socket', async () => {
    const lan = createLan(apartmentHosts);
    const {reports, stop} = startScan(lan);
    await lan.clock.runTimers(100);
    stop();
    lan.contactedIps.clear();
    reports.length = 0;
    await lan.clock.runTimers();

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
    await lan.clock.runTimers(500);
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
