const path = require("node:path");
const { palette } = require("./src/theme/colors");

// A browser needs to be told what to fall back on for scripts that the font lacks; a phone knows.
const family = (name) =>
  process.env.NATIVEWIND_OS === "web" ? [name, "system-ui", "sans-serif"] : name;

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "App.tsx"), path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...palette, transparent: "transparent" },
    fontFamily: {
      display: family("Baloo2_700Bold"),
      body: family("Inter_400Regular"),
      strong: family("Inter_600SemiBold"),
    },
    fontSize: {
      // With smaller line heights, iOS clips the accents of Baloo 2 capitals.
      display: ["28px", "39px"],
      title: ["22px", "31px"],
      heading: ["17px", "24px"],
      field: "16px",
      body: ["15px", "21px"],
      small: ["13px", "18px"],
      label: ["12px", "16px"],
      tiny: ["11px", "14px"],
    },
    extend: {
      borderRadius: { field: "12px", card: "24px" },
      maxWidth: { phone: "480px" },
    },
  },
};
