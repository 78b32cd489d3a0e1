export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const getTab = (page, name) => page.getByRole("tab", { name });

// Covered screens stay mounted in the DOM, so text and label locators must filter by visibility.
export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const getText = (page, text) => page.getByText(text).filter({ visible: true });

export const getExactText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
