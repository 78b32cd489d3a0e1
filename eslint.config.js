const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// A layer of src/ may import only the layers after it.
const LAYERS = [["navigation"], ["screens"], ["hooks"], ["store"], ["api", "services", "device"]];
const folders = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folders(layer),
    from: folders(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: "./src/components",
    from: folders(["navigation", "screens", "hooks", "store", "api"]),
    message: "Components take props.",
  },
  { target: "./domain", from: ["./src", "./functions"] },
  { target: "./src", from: "./functions" },
  { target: "./functions", from: "./src" },
  {
    target: ["./domain", "./src", "./functions", "./App.tsx", "./index.ts"],
    from: ["./dev", "./test"],
    message: "Stand-ins are handed in by the dev entry points.",
  },
];

const forbid = (group, message) => ({
  "no-restricted-imports": ["error", { patterns: [{ regex: group, message }] }],
});

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/lib", "**/.expo", "**/.cache", "dev/.data", "test-results"]),
  expo,
  {
    rules: {
      "import/no-named-as-default-member": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "**/*.test.ts"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["domain/**"], rules: forbid("^(react|expo|firebase)", "domain/ is pure.") },
  {
    files: ["src/**"],
    ignores: ["src/api/**", "src/types/*.d.ts"],
    rules: forbid("^(firebase|axios)", "Only api/ talks to servers."),
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
]);
