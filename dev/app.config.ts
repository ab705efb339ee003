import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createAppConfig } from "../app.config";

const config: ExpoConfig = {
  ...createAppConfig(".."),
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};

export default config;
