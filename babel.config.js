const TEST_CONFIG = {
  presets: [
    [
      'babel-preset-expo',
      {
        // A test file loads only the modules that it runs, not the 3,000 that App can reach.
        lazyImports: () => true,
        unstable_transformProfile: 'hermes-stable',
        // Jest has no UI thread, so the libraries' own worklets run as plain functions.
        reanimated: false,
      },
    ],
  ],
  overrides: [{ test: './src', plugins: ['react-native-worklets/plugin'] }],
};

module.exports = (api) => (api.env('test') ? TEST_CONFIG : { presets: ['babel-preset-expo'] });
