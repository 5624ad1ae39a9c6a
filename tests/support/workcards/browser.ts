/** Gives files to the scan screen's image picker, as the browser's file dialog does. */
export async function choosePages(app, pages, button = 'Choose image') {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  const files = pages.map((page, index) =>
    Buffer.isBuffer(page) ? { name: `page-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer: page } : page,
  );
  await (await chooser).setFiles(files);
}
