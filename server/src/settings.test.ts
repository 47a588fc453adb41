import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseSettings} from './settings';

test('the defaults are loopback, port 8787 and 60 requests a minute', () => {
  const {HOST, PORT, RATE_LIMIT_PER_MINUTE} = parseSettings({});
  assert.deepEqual(
    [HOST, PORT, RATE_LIMIT_PER_MINUTE],
    ['127.0.0.1', 8787, 60],
  );
});

test('an empty variable takes its default', () => {
  assert.equal(parseSettings({PORT: ''}).PORT, 8787);
});

for (const [environment, message] of [
  [{PORT: 'http'}, 'PORT must be a number, but is "http"'],
  [{PORT: '70000'}, 'PORT must be less than or equal to 65535'],
  [{WORKER_COUNT: '1.5'}, 'WORKER_COUNT must be an integer'],
  [
    {RATE_LIMIT_PER_MINUTE: '0'},
    'RATE_LIMIT_PER_MINUTE must be greater than or equal to 1',
  ],
  [
    {TLS_KEY_FILE: 'key.pem'},
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  ],
  [
    {VISION_SERVER_URL: 'http://127.0.0.1:8080/v1'},
    'VISION_SERVER_URL and VISION_MODEL must be set together',
  ],
  [
    {VISION_SERVER_URL: 'localhost:8080', VISION_MODEL: 'model'},
    'VISION_SERVER_URL must be an http:// or https:// URL',
  ],
]) {
  test(`${JSON.stringify(environment)} is rejected`, () => {
    assert.throws(() => parseSettings(environment), {errors: [message]});
  });
}
