function isProjectFile(fileName = '') {
  return !fileName.includes('node_modules');
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // Dependencies need neither plugin, and compile about a third faster without them.
      test: isProjectFile,
      plugins: [
        ['module-resolver', {alias: {'@': './src'}}],
        [
          'transform-inline-environment-variables',
          {include: ['CUELINE_API_URL', 'CUELINE_SENTRY_DSN']},
        ],
      ],
    },
    // The worklets plugin must be the last one.
    {plugins: ['react-native-worklets/plugin']},
  ],
};
