const { execFileSync } = require('node:child_process');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Does NativeWind's part of a Metro build, so that `className` turns into the styles that a phone gets. */
module.exports = function compileClasses() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css', '--no-autoprefixer'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'native' },
      stdio: 'pipe',
    },
  );
  const options = { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] };
  process.env.COMPILED_CLASSES = JSON.stringify(cssToReactNativeRuntime(css, options));
};
