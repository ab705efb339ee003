import expoConfig from "eslint-config-expo/flat.js";
import jest from "eslint-plugin-jest";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}"];

// Metro does not tree-shake, so these entry points would add the whole package to the bundle.
const BARREL_IMPORTS = [
  { name: "date-fns", message: "Import one function, such as date-fns/format." },
  { name: "date-fns/locale", message: "Import one locale, such as date-fns/locale/ko." },
  { name: "@expo/vector-icons", message: "Use components/ui/Icon." },
];

// Node and Chromium have all of these, so no test detects their use.
const HERMES_MESSAGE = "Hermes lacks this on at least one platform.";
const HERMES_MISSING_PROPERTIES = [
  {
    object: "Intl",
    allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"],
  },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { property: "toSorted" },
  { property: "formatToParts" },
  { property: "formatRange" },
];
const HERMES_MISSING_OPTIONS = [
  "Property[key.name='notation'][value.value='compact']",
  "Property[key.name='signDisplay']",
];

const EAGER_SCREEN = {
  selector: "JSXOpeningElement[name.property.name='Screen'] > JSXAttribute[name.name='component']",
  message: "Use getComponent={() => Screen}, which loads the module when the screen first opens.",
};

// From the top down. A directory of src/ imports only from its own layer and from those below it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["sync"],
  ["cache"],
  ["api", "constants", "locales", "services", "state", "types", "utils"],
].map((directoryNames) => directoryNames.map((name) => `src/${name}`));

const LAYER_ZONES = LAYERS.slice(0, -1).map((layer, index) => ({
  from: layer,
  target: LAYERS.slice(index + 1).flat(),
  message: "Imports point down the LAYERS of eslint.config.mjs.",
}));

export default defineConfig(
  { ignores: ["server", "**/dist", "**/.expo", ".cache", "assets", "src/api/schema.ts"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      // TypeScript reports these faults, and the rules parse every imported package to find them.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: "./tsconfig.source.json", tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unsafe-type-assertion": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["index.ts", "App.tsx", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-extraneous-dependencies": "error",
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: LAYER_ZONES },
      ],
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Pass stand-ins from dev/." }],
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...HERMES_MISSING_OPTIONS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
        EAGER_SCREEN,
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            ...BARREL_IMPORTS,
            { name: "react-native", importNames: ["Alert"], message: "Use state/dialog." },
          ],
          patterns: [{ group: ["**/dev/**"], message: "The app must not import from dev/." }],
        },
      ],
    },
  },
  { files: [...TEST_FILES, "**/*.spec.ts"], extends: [tseslint.configs.disableTypeChecked] },
  { files: TEST_FILES, extends: [jest.configs["flat/recommended"]] },
  { files: ["babel.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["test/*.js"], languageOptions: { globals: jest.environments.globals.globals } },
);
