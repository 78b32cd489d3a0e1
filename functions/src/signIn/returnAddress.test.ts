import { returnAddress } from "./returnAddress";

const WEB = "https://app.example.test";

test("hands a phone's reply to the app's scheme, and nothing else that was posted", () => {
  const posted = { state: "abc", id_token: "a.b&c", redirect: "https://elsewhere.test" };
  expect(returnAddress(posted, WEB)).toBe("oddjaunt://sign-in-return#state=abc&id_token=a.b%26c");
});

test("hands a browser's reply to the web app, if there is one", () => {
  const posted = { state: "web.abc", error: "access_denied" };
  expect(returnAddress(posted, WEB)).toBe(
    `${WEB}/sign-in-return#state=web.abc&error=access_denied`,
  );
  expect(returnAddress(posted, undefined)).toBeNull();
});

test("refuses what is not a provider's reply", () => {
  expect(returnAddress({ id_token: "x" }, WEB)).toBeNull();
});
