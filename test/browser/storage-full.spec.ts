import { button, expect, test } from './support/fixtures';
import { openWordCard, startReading } from './support/lookup';

/** In a browser, the app's records and files are in IndexedDB. */
function setStorageFull(page, isFull) {
  return page.evaluate((shouldFail) => {
    function rejectWrite() {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    }
    window.originalPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = shouldFail ? rejectWrite : window.originalPut;
  }, isFull);
}

test('a save on a full phone explains the failure, and can be retried', async ({
  page,
  backend,
}) => {
  await startReading(page, backend, await backend.signUp());
  const card = await openWordCard(page, 'gato');
  await setStorageFull(page, true);
  await button(card, 'Save').click();
  await expect(page.getByText('Free up some space and try again.')).toBeVisible();
  await expect(card).toContainText('0 of 50 free words saved');

  await setStorageFull(page, false);
  await button(card, 'Save').click();
  await expect(card).toContainText('1 of 50 free words saved');
});
