import {execFileSync} from 'node:child_process';

// A process of its own, because the build tools read the real environment, not Jest's copy.
const evaluateWithServerUrl = (expression, serverUrl) =>
  execFileSync(process.execPath, ['--print', expression], {
    env: {...process.env, ANALYSIS_SERVER_URL: serverUrl},
    encoding: 'utf8',
    stdio: 'pipe',
  });

const compileEntry = (fileName, envName, serverUrl) =>
  evaluateWithServerUrl(
    `require('@babel/core').transformFileSync('${fileName}', {envName: '${envName}'}).code`,
    serverUrl,
  );

test('a release build contains the https address', () => {
  expect(
    compileEntry('index.js', 'production', 'https://analysis.example'),
  ).toContain('("https://analysis.example")');
});

test.each(['http://analysis.example', undefined])(
  'a release build fails when the address is %s',
  serverUrl => {
    expect(() => compileEntry('index.js', 'production', serverUrl)).toThrow(
      'ANALYSIS_SERVER_URL must be an https:// URL',
    );
  },
);

test('a debug build accepts an http address', () => {
  expect(
    compileEntry('dev/index.ts', 'development', 'http://localhost:9000'),
  ).toContain('"http://localhost:9000"');
});

test('the cache version of Metro contains the address', () => {
  expect(
    evaluateWithServerUrl(
      "require('./metro.config').cacheVersion",
      'https://other.example',
    ),
  ).toContain('https://other.example');
});
