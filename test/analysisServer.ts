// A fake backend: POST /analyze on loopback, in one of four modes.
import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {simulatedResponses} from '../dev/fakes/FakeFrameAnalyzer';

export const startAnalysisServer = async (
  mode: keyof typeof simulatedResponses,
) => {
  const requests: {headers: IncomingHttpHeaders; body: Buffer}[] = [];
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/analyze') {
      response.writeHead(404).end();
      return;
    }
    requests.push({headers: request.headers, body: await buffer(request)});
    const {httpStatus, bodyText, delayMs} = simulatedResponses[mode];
    const timer = setTimeout(
      () =>
        response
          .writeHead(httpStatus, {'Content-Type': 'application/json'})
          .end(bodyText),
      delayMs,
    );
    response.on('close', () => clearTimeout(timer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
