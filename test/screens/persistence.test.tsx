import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAppStore } from "../../src/store";
import { editQueued } from "../../src/store/outbox";

async function createRehydratedStore() {
  const { store, persistor } = createAppStore();
  await new Promise((resolve) => persistor.subscribe(resolve));
  return { store, persistor };
}

test("the outbox survives a restart when the cache's row is unreadable", async () => {
  const firstRun = await createRehydratedStore();
  firstRun.store.dispatch(editQueued([{ list: "wishlist", remove: "kayak" }], "Night kayak"));
  await firstRun.persistor.flush();

  jest.spyOn(console, "warn").mockImplementation(() => {});
  const readRow = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(async (rowKey) => {
    if (rowKey.endsWith("/always")) throw new Error("Row too big to fit into CursorWindow");
    return readRow(rowKey);
  });
  const secondRun = await createRehydratedStore();
  await secondRun.persistor.flush();

  expect(console.warn).toHaveBeenCalledTimes(1);
  expect(secondRun.store.getState().outbox).toMatchObject([{ subject: "Night kayak" }]);
});
