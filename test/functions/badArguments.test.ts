import { functionsOn } from "../../functions/src/createFunctions";
import { deletionMarker } from "../../functions/src/platform/collections";
import { addAccount, addCoupon } from "../support/records";
import { openShop } from "../support/shop";
import { SAMPLE_IDS, VALID_CALLS } from "../support/validCalls";

const ROLES = ["traveller", "host", "curator"];
const OVERSIZED_STRING = "A".repeat(100_000);
const OVERSIZED_ARRAY = Array.from({ length: 5000 }, (_, index) => `item${index}`);
const MAX_MESSAGE_LENGTH = 300;

const shop = openShop();
const deployedFunctions = functionsOn(shop);

function getInvalidValues(field, validValue) {
  if (field === "lat" || field === "lon") return [String(validValue), {}, true, -1e18, 1e18];
  if (typeof validValue === "number") return [String(validValue), {}, true, -1, 1.5, 1e18];
  if (typeof validValue === "boolean") return ["true", 1, {}];
  if (Array.isArray(validValue)) return ["text", {}, [7], [OVERSIZED_STRING], OVERSIZED_ARRAY];
  return [7, true, {}, [validValue], OVERSIZED_STRING];
}

async function expectRefusal(name, uid, data, reason) {
  const auth = uid ? { uid, token: { auth_time: shop.now() / 1000 } } : undefined;
  const result = await deployedFunctions[name].run({ auth, data }).catch((error) => error);
  // `input` is part of the comparison so that a failure prints it.
  const input = JSON.stringify(data).replaceAll(OVERSIZED_STRING, "<oversized>").slice(0, 600);
  expect({ input, reason: result?.details?.reason }).toEqual({ input, reason });
  expect(result.message.length).toBeLessThan(MAX_MESSAGE_LENGTH);
}

async function readAllDocuments(parent = shop.db) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      documents[reference.path] = (await reference.get()).data();
      Object.assign(documents, await readAllDocuments(reference));
    }
  }
  return documents;
}

let initialDocuments;

beforeAll(async () => {
  await Promise.all(ROLES.map((role) => addAccount(shop, { id: role, role })));
  await shop.newSlot({ id: SAMPLE_IDS.slotId }, { id: SAMPLE_IDS.experienceId, hostId: "host" });
  await addCoupon(shop, { code: SAMPLE_IDS.code });
  await deletionMarker(shop.db, "deletedUser").set({});
  initialDocuments = await readAllDocuments();
});
afterAll(() => shop.close());

test("VALID_CALLS covers every callable", () => {
  const callableNames = Object.keys(deployedFunctions).filter(
    (name) => deployedFunctions[name].__endpoint.callableTrigger,
  );
  expect(Object.keys(VALID_CALLS).sort()).toEqual(callableNames.sort());
});

describe.each(Object.entries(VALID_CALLS))("%s", (name, { role, required = {}, optional = {} }) => {
  const validInput = { ...required, ...optional };
  const expectInvalidInput = (data) =>
    expectRefusal(name, role ?? "traveller", data, "invalid-input");

  test("refuses a signed-out caller", () => expectRefusal(name, null, validInput, "signed-out"));

  // deleteAccount accepts a deleted user, so that a failed deletion can be retried.
  if (name !== "deleteAccount") {
    test("refuses a deleted user", () =>
      expectRefusal(name, "deletedUser", validInput, "signed-out"));
  }

  if (role) {
    test.each(ROLES.filter((otherRole) => otherRole !== role))("refuses a %s", (otherRole) =>
      expectRefusal(name, otherRole, validInput, "forbidden"),
    );
  }

  test("refuses input that is not an object", async () => {
    for (const data of ["text", 7, []]) await expectInvalidInput(data);
  });

  for (const field of Object.keys(required)) {
    test(`refuses a missing ${field}`, async () => {
      for (const value of [undefined, null])
        await expectInvalidInput({ ...validInput, [field]: value });
    });
  }

  for (const [field, validValue] of Object.entries(validInput)) {
    test(`refuses a mistyped or out-of-range ${field}`, async () => {
      for (const value of getInvalidValues(field, validValue))
        await expectInvalidInput({ ...validInput, [field]: value });
    });
  }

  for (const field of Object.keys(required).filter((key) => key in SAMPLE_IDS)) {
    test(`refuses a document path as ${field}`, async () => {
      for (const path of ["", "..", "a/b/c", "__name__"])
        await expectInvalidInput({ ...validInput, [field]: path });
    });
  }

  test("writes no document in the refused calls above", async () => {
    expect(await readAllDocuments()).toEqual(initialDocuments);
  });
});
