const { expo } = require("../app.json");

// The same app, with its assets seen from this folder. Native builds start from the root.
const { name, slug, scheme, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  icon: "../assets/icon.png",
  web: { favicon: "../assets/favicon.png" },
};
