export const pressImport = (page) => page.getByRole('button', { name: /^Import/ }).click();

/** Opens the file picker with `openPicker`, and picks `buffer` as "Mi libro.epub". */
export async function chooseFile(page, buffer, openPicker = pressImport) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker(page)]);
  await chooser.setFiles({ name: 'Mi libro.epub', mimeType: 'application/epub+zip', buffer });
}

/** Locks the books table while `callback` runs, so that the worker cannot finish an import. */
export const runWithWorkerBlocked = ({ db: { sequelize } }, callback) =>
  sequelize.transaction(async (transaction) => {
    await sequelize.query('LOCK books IN SHARE MODE', { transaction });
    await callback();
  });
