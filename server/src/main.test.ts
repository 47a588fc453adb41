import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {get} from 'node:https';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {json, text} from 'node:stream/consumers';
import {test} from 'node:test';

const spawnServer = (context, environment) => {
  const server = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: import.meta.dirname,
    env: {PORT: '0', WORKER_COUNT: '1', ...environment},
  });
  context.after(() => server.kill());
  return server;
};

const waitForUrl = async server =>
  JSON.parse(await once(server.stdout, 'data'))
    .msg.split(' ')
    .at(-1);

const createCertificate = context => {
  const directory = mkdtempSync(path.join(tmpdir(), 'backend-tls-'));
  context.after(() => rmSync(directory, {recursive: true}));
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    {cwd: directory, stdio: 'ignore'},
  );
  return {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
};

test('an invalid setting stops start-up with a message that names it', async context => {
  const server = spawnServer(context, {PORT: 'http'});
  assert.deepEqual(
    await Promise.all([text(server.stderr), once(server, 'exit')]),
    ['Invalid settings:\nPORT must be a number, but is "http"\n', [1, null]],
  );
});

test('SIGTERM stops the server and its workers with exit code 0', async context => {
  const server = spawnServer(context, {});
  await waitForUrl(server);
  server.kill('SIGTERM');
  assert.deepEqual(await once(server, 'exit'), [0, null]);
});

test('with a certificate and a key, the server speaks HTTPS', async context => {
  const environment = createCertificate(context);
  const url = await waitForUrl(spawnServer(context, environment));
  const [response] = await once(
    get(`${url}/health`, {ca: readFileSync(environment.TLS_CERT_FILE)}),
    'response',
  );
  assert.deepEqual(await json(response), {status: 'ok'});
});
