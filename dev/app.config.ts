import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createAppConfig } from "../mobile/app.config";

const config: ExpoConfig = {
  ...createAppConfig("../mobile/assets"),
  platforms: ["ios", "android", "web"],
  web: { favicon: "../mobile/assets/logo.png" },
};

export default config;
