const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** The app itself, and what has Flow types, native components, worklets or settings that Expo's preset fills in. */
const needsBabel = (source, path) =>
  !/[\\/](core[\\/]src|node_modules)[\\/]/.test(path) ||
  /node_modules[\\/](@?react-native[\\/]|react-native-(reanimated|worklets))/.test(path) ||
  /@flow|codegenNative|worklet|reanimated|EXPO_|import\.meta|jest\.mock/.test(source);

/** Babel takes minutes for all the files that the app loads, so esbuild compiles those that need nothing of it. */
exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  return {
    getCacheKey: (source, path, ...rest) => `${needsBabel(source, path)}${babel.getCacheKey(source, path, ...rest)}`,
    process(source, path, ...rest) {
      if (needsBabel(source, path)) return babel.process(source, path, ...rest);
      const { code } = transformSync(source, {
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        jsx: 'automatic',
        format: 'cjs',
        supported: { 'dynamic-import': false },
        // Under its own name an `.mjs` file would get Node's meaning of a default import, and not Metro's.
        sourcefile: path.replace(/\.mjs$/, '.js'),
        sourcemap: 'inline',
      });
      return { code };
    },
  };
};
