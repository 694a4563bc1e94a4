// With lazy imports, Jest compiles and loads only the library modules that a test executes.
// The app defines no worklet, and Jest has no UI thread to run those of the libraries.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true, worklets: false, reanimated: false }]],
};
