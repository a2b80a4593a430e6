import { roomPhoto as photoOfItem } from './reviewSupport.js';
import { button, eventually, phoneOf } from './support/index.js';

export { button, eventually, phoneOf };

// Screens further down the stack stay in the page, hidden.
export const card = (scope, text) => scope.getByRole('button').filter({ hasText: text });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const dropdown = (page, name) => page.getByRole('combobox', { name, exact: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const goBack = (page) => page.getByRole('link', { name: /back/i }).click();

/** Waits until `pick`, given the rows that the server holds for `client`, gives `expected`. */
export const onServer = (client, pick, expected) =>
  eventually(async () => pick(await client.sync()), expected);

export const roomPhoto = (index) => photoOfItem(null, index);

export const pickFromGallery = async (page, buffer) => {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await choosing).setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer });
};

export const showsPicture = (scope) =>
  eventually(
    () => scope.locator('img').evaluateAll((images) => images.some((one) => one.naturalWidth > 0)),
    true,
  );
