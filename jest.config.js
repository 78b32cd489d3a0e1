const shared = {
  modulePathIgnorePatterns: ["<rootDir>/dev/.data", "<rootDir>/functions/dist"],
};

const inNode = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  testEnvironment: "node",
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
});

// Packages whose React Native entry is source or an ES module, by the start of their names.
const UNCOMPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@?firebase",
  "@reduxjs",
  "react-redux",
  "immer",
];

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/screens/**/*.test.tsx"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
  setupFilesAfterEnv: ["<rootDir>/test/screens/support/doubles.ts"],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode("unit", ["{domain,src,functions/src,dev}/**/*.test.ts", "test/unit/**/*.test.ts"]),
    inNode("rules", ["test/rules/**/*.test.ts"]),
    inNode("functions", ["test/{functions,contracts}/**/*.test.ts"]),
    onPhone("ios"),
    onPhone("android"),
  ],
};
