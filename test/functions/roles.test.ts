import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { becomeHost } from "../../functions/src/accounts/roles";
import { addListing } from "../support/hosting";
import { anAccount } from "../support/models";
import { addAccount } from "../support/records";
import { openShop } from "../support/shop";

const shop = openShop();
afterAll(() => shop.close());

async function signUp(account = anAccount()) {
  await shop.auth.createUser({ uid: account.id, email: account.email });
  return account;
}

async function rolesOf({ id }) {
  const [{ role }, { customClaims }] = await Promise.all([
    shop.read(`users/${id}`),
    shop.auth.getUser(id),
  ]);
  return [role, customClaims?.role];
}

function makeCurator(...args) {
  const script = ["--import", "tsx", "functions/scripts/makeCurator.ts"];
  const project = ["--project", shop.auth.app.options.projectId];
  return promisify(execFile)(process.execPath, [...script, ...project, ...args], {
    env: process.env,
  });
}

test("becoming a host sets the role and its claim, and a repeat keeps the profile", async () => {
  const user = await signUp(await addAccount(shop, { displayName: "Rui" }));
  await shop.call(becomeHost, user, { role: "curator" });
  expect(await rolesOf(user)).toEqual(["host", "host"]);
  expect(await shop.read(`hostProfiles/${user.id}`)).toMatchObject({
    name: "Rui",
    verified: false,
  });

  await shop.db.doc(`hostProfiles/${user.id}`).update({ bio: "Kayaks", verified: true });
  await shop.call(becomeHost, user);
  expect(await shop.read(`hostProfiles/${user.id}`)).toMatchObject({
    bio: "Kayaks",
    verified: true,
  });
});

test("becoming a host opens an account that is missing", async () => {
  const user = await signUp();
  await shop.call(becomeHost, user);
  expect(await shop.read(`users/${user.id}`)).toMatchObject({ role: "host", email: user.email });
});

test("the operator's script makes a curator, whom only the script demotes", async () => {
  const user = await signUp();
  expect((await makeCurator(user.email.toUpperCase())).stdout).toContain("is now a curator");
  await shop.call(becomeHost, user);
  expect(await rolesOf(user)).toEqual(["curator", "curator"]);
  expect(await shop.read(`hostProfiles/${user.id}`)).toBeUndefined();

  await makeCurator("--revoke", user.email);
  expect(await rolesOf(user)).toEqual(["traveller", "traveller"]);
});

test("the script refuses a stranger, and a host who would review their own listings", async () => {
  const host = await signUp();
  await shop.call(becomeHost, host);
  await addListing(shop, host);
  await expect(makeCurator(host.email)).rejects.toThrow("reviewing their own");
  await expect(makeCurator("nobody@example.test")).rejects.toThrow("Nobody has signed up");
  expect(await rolesOf(host)).toEqual(["host", "host"]);
});
