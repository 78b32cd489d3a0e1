const inNode = (displayName, testMatch) => ({
  displayName,
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  testEnvironment: "node",
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode("unit", ["{domain,src,functions/src,dev}/**/*.test.ts", "test/unit/**/*.test.ts"]),
    inNode("rules", ["test/rules/**/*.test.ts"]),
    inNode("functions", ["test/{functions,contracts}/**/*.test.ts"]),
  ],
};
