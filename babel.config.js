module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro handles import() itself; Jest runs CommonJS and needs it compiled.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
