const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/mockNativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/test/resetState.ts"],
  clearMocks: true,
};

module.exports = {
  // The default leaves one core to the parent process, which is idle.
  maxWorkers: "100%",
  // With a cold cache, a test can include the transform of the screens that it opens.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["**/*.test.ts?(x)"],
    },
    {
      ...sharedOptions,
      displayName: "android",
      preset: "jest-expo/android",
      // Only these run different code on each platform.
      testMatch: [
        "<rootDir>/src/services/**/*.test.ts?(x)",
        "<rootDir>/src/components/{forms,overlays}/*.test.tsx",
        "<rootDir>/test/*.test.ts?(x)",
      ],
    },
  ],
};
