const SERVER_URL_EXPRESSION = 'process.env.ANALYSIS_SERVER_URL';

const isHttpsUrl = url => URL.canParse(url) && url.startsWith('https://');

/** A phone has no environment, so the backend's address is written into the bundle. */
const inlineAnalysisServerUrl = (api, {serverUrl}) => {
  const isRelease = api.env('production');
  return {
    name: 'inline-analysis-server-url',
    visitor: {
      MemberExpression(path) {
        if (!path.matchesPattern(SERVER_URL_EXPRESSION)) {
          return;
        }
        if (isRelease && !isHttpsUrl(serverUrl)) {
          throw path.buildCodeFrameError(
            `ANALYSIS_SERVER_URL must be an https:// URL in a release build, but it is "${serverUrl}".`,
          );
        }
        path.replaceWith(api.types.stringLiteral(serverUrl));
      },
    },
  };
};

module.exports = api => {
  const serverUrl = api.cache.using(
    () => process.env.ANALYSIS_SERVER_URL ?? '',
  );
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [inlineAnalysisServerUrl, {serverUrl}],
      'react-native-worklets/plugin',
    ],
    // Metro handles import() itself; Jest runs CommonJS and needs it compiled.
    env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
  };
};
