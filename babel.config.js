/** Gradle and Xcode both bundle through Babel, so this check fails either release build. */
function assertHttpsApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`AIM36_API_URL must be an HTTPS address in a release build, got "${apiUrl}"`);
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertHttpsApiUrl(process.env.AIM36_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['AIM36_API_URL'] }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
