module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Bundles only the parts of Paper that are imported.
      production: { plugins: ['react-native-paper/babel'] },
      // Jest is told what Metro does itself: it handles import(), and runs a module only when it is first used.
      test: {
        presets: [['babel-preset-expo', { lazyImports: (name) => !/testing-library|support\//.test(name) }]],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    },
  };
};
