/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from this pattern. */
import { test as base, expect } from "@playwright/test";
import { publishExperience } from "./catalogue";
import { watchForProblems } from "./pageProblems";
import { openStackBackend } from "./stackBackend";
import { claimTown } from "./towns";
import { createUser } from "./users";

export { expectAccessible } from "./accessibility";
export { findDocuments, readField } from "./database";
export { getButton, getExactText, getField, getTab, getText } from "./locators";
export { blockBackend, unblockBackend } from "./network";
export { OFFLINE_ERRORS, REFUSALS } from "./pageProblems";
export { callAs, signIn, signUpInLisbon, submitCredentials } from "./users";
export { expect };

/** A page in its own browser context, so it has separate storage and its own session. */
async function provideIsolatedPage({ browser, problems }, provide) {
  const context = await browser.newContext();
  problems.watch(context);
  await provide(await context.newPage());
  await context.close();
}

export const test = base.extend({
  backend: async ({}, provide) => {
    const backend = openStackBackend();
    await provide(backend);
    await backend.close();
  },

  town: async ({ backend }, provide) => provide(await claimTown(backend)),

  createUser: ({ backend, town }, provide) =>
    provide((fields) =>
      createUser(backend, { homeCity: town.name, homeLat: town.lat, homeLon: town.lon, ...fields }),
    ),

  /** A traveller whose home city is `town`. */
  user: async ({ createUser }, provide) => provide(await createUser()),

  publishExperience: ({ backend, town }, provide) =>
    provide((fields) => publishExperience(backend, { lat: town.lat, lon: town.lon, ...fields })),

  problems: async ({}, provide) => {
    const problems = watchForProblems();
    await provide(problems);
    expect(problems.unexpected(), "errors and outside requests in the browser").toEqual([]);
  },

  allowErrors: ({ problems }, provide) => provide(problems.allow),

  context: ({ context, problems }, provide) => {
    problems.watch(context);
    return provide(context);
  },

  secondPage: provideIsolatedPage,
  thirdPage: provideIsolatedPage,
});
