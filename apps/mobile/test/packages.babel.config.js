// Babel takes most of the time of a run without a cache, so a package gets no more work than it needs:
// a module loads on its first use, and worklets stay plain functions, since Jest has no UI thread.
// The preset adds the worklet plugin unless `reanimated` is false too.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: () => true, worklets: false, reanimated: false }]],
};
