module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src'}}],
    [
      'transform-inline-environment-variables',
      {include: ['CUELINE_API_URL', 'CUELINE_SENTRY_DSN']},
    ],
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
