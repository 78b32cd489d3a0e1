// The web pager uses pointer events, so the web bundle omits react-native-gesture-handler.
export { Fragment as GestureRoot } from "react";
