const path = require("node:path");

const NAVIGATION_DIRECTORY = path.join(__dirname, "src", "navigation");

// A screen that a navigator imports is evaluated at its first use, which is in `getComponent`.
const LAZY_SCREEN_OPTIONS = {
  lazyImports: (specifier) => specifier.includes("/screens/"),
  disableImportExportTransform: false,
};

// Jest loads every module again for each test file, and a file uses few of a package's modules.
const BARREL_PACKAGE_PATTERN = /node_modules.(@react-navigation|react-native-)/;
const LAZY_PACKAGE_OPTIONS = { lazyImports: () => true };

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      test: (filePath) => filePath?.startsWith(NAVIGATION_DIRECTORY),
      presets: [["babel-preset-expo", LAZY_SCREEN_OPTIONS]],
    },
    {
      test: (filePath) => BARREL_PACKAGE_PATTERN.test(filePath),
      env: { test: { presets: [["babel-preset-expo", LAZY_PACKAGE_OPTIONS]] } },
    },
  ],
};
