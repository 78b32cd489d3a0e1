// A browser has pointer events of its own, so it is spared the gesture library's 200 kB.
export { Fragment as GestureRoot } from "react";
