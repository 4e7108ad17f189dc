module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Bundles only the parts of Paper that are imported.
      production: { plugins: ['react-native-paper/babel'] },
      // Metro handles import() itself, and Jest does not.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
