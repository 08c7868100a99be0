// Under Jest, a test file loads only the modules that it runs, not the 3,000 that App can reach.
const TEST_OPTIONS = { lazyImports: () => true, unstable_transformProfile: 'hermes-stable' };

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? TEST_OPTIONS : {}]],
});
