import { expect } from "@playwright/test";
import { getButton, getField, getTab } from "./locators";

export async function openTripsPane(page, paneName) {
  await getTab(page, "Trips").click();
  await getTab(page, paneName).click();
}

export async function addPlace(page, dayNumber, placeName) {
  await getButton(page, `Add to day ${dayNumber}`).click();
  await getField(page, "Place").fill(placeName);
  await getButton(page, `Add “${placeName}”`).click();
}

export async function moveItem(page, itemName, buttonName) {
  await getButton(page, `Move or delete ${itemName}`).click();
  await getButton(page.getByRole("dialog"), buttonName).click();
  await getButton(page, "Done").click();
}

export async function deleteItem(page, itemName) {
  await getButton(page, `Move or delete ${itemName}`).click();
  await getButton(page, "Delete stop").click();
}

export async function renameItinerary(page, title) {
  await getButton(page, "Edit name and dates").click();
  await getField(page, "Name").fill(title);
  await getButton(page, "Save").click();
}

/** Waits until the open itinerary shows `itemNamesByDay`, in order. */
export function expectItinerary(page, itemNamesByDay) {
  const buttons = getButton(page, /^(Move or delete|Add to day) /);
  const expectedLabels = itemNamesByDay.flatMap((itemNames, dayIndex) => [
    ...itemNames.map((name) => `Move or delete ${name}`),
    `Add to day ${dayIndex + 1}`,
  ]);
  return expect
    .poll(() => buttons.evaluateAll((elements) => elements.map((element) => element.ariaLabel)))
    .toEqual(expectedLabels);
}

export async function submitMessage(page, text) {
  await getField(page, "Write a message").fill(text);
  await getButton(page, "Send").click();
}
