const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const root = path.resolve(__dirname, "..");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.watchFolders = [root];

module.exports = withNativeWind(config, {
  input: path.join(root, "src/theme/global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
