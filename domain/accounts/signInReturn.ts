/** Where, inside the app, Apple's and Google's replies arrive. */
export const SIGN_IN_RETURN_PATH = "sign-in-return";

/** Starts the OAuth `state` of a sign-in begun in a browser, which must return there. */
export const WEB_STATE_PREFIX = "web.";
