import { randomUUID } from "node:crypto";
import { createLogin } from "../../../dev/seed/logins";
import { hostProfiles } from "../../../functions/src/platform/collections";
import { anAccount } from "../../support/models";
import { functionUrl, urlOf } from "../../support/stack";
import { getButton, getField } from "./locators";

const PASSWORD = "a-long-test-password";

export function profileOf(host) {
  const bio = "We take small groups out after dark.";
  return { userId: host.id, name: host.displayName, bio, avatarUrl: "", verified: false };
}

/** An account that can sign in. A host gets a host profile too. */
export async function createUser(backend, fields = {}) {
  const account = anAccount(fields);
  await createLogin(backend, account, PASSWORD);
  if (account.role === "host") {
    await hostProfiles(backend.db).doc(account.id).set(profileOf(account));
  }
  return { ...account, password: PASSWORD };
}

/** Opens the app at `path` and signs in through the Welcome screen. */
export async function signIn(page, user, path = "/") {
  await page.goto(path);
  await submitCredentials(page, user);
  await getField(page, "Password").waitFor({ state: "detached" });
}

/** Starts on the Welcome screen. */
export async function submitCredentials(page, { email, password }) {
  await getButton(page, "Continue with email").click();
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

/** Starts on the Welcome screen, creates an account and completes the first run. */
export async function signUpInLisbon(page) {
  await getButton(page, "Create an account").click();
  await getField(page, "Name").fill("Nell Newcomer");
  await getField(page, "Email").fill(` Nell.${randomUUID()}@Example.test `);
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account").click();
  await getField(page, "Home city").fill("lisb");
  await getButton(page, /^Lisbon.*Portugal/).click();
}

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get("Content-Type")?.includes("json")) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  const { error, ...reply } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error.details, { status: error.status });
  return reply;
}

async function idTokenOf({ email, password }) {
  const url = `${urlOf("auth")}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`;
  return (await post(url, { email, password, returnSecureToken: true })).idToken;
}

/**
 * Calls a deployed callable over HTTP as `user`, or signed out with null. A refusal rejects with
 * its `reason`, `message` and facts. As in the app, a user keeps their token between calls.
 */
export async function callAs(user, name, data = {}) {
  if (user) user.idToken ??= await idTokenOf(user);
  const headers = user ? { Authorization: `Bearer ${user.idToken}` } : {};
  return (await post(functionUrl(name), { data }, headers)).result;
}
