const path = require("node:path");

const NAVIGATION_DIRECTORY = path.join(__dirname, "src", "navigation");

// A screen that a navigator imports is evaluated at its first use, which is in `getComponent`.
const LAZY_SCREEN_OPTIONS = {
  lazyImports: (specifier) => specifier.includes("/screens/"),
  disableImportExportTransform: false,
};

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      test: (filePath) => filePath?.startsWith(NAVIGATION_DIRECTORY),
      presets: [["babel-preset-expo", LAZY_SCREEN_OPTIONS]],
    },
  ],
};
