module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, and cannot run `import()` as it stands.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
