import { requireProgram } from "../../dev/runner/prerequisites";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
  timezoneId: "Europe/London",
};

export function launchOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      requireProgram("chromium", "Install it, or set CHROMIUM_PATH to Chrome or Chromium."),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-quic",
      "--disable-sync",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      "--no-proxy-server",
    ],
  };
}
