declare module "*.woff2" {
  const source: import("expo-font").FontSource;
  export default source;
}
