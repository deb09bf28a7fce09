/** Presses Restore and picks the file: a path, or a name with its content. */
export async function pickRestoreFile({ app, page }, file) {
    const chooser = page.waitForEvent('filechooser');
    await app.button('Restore').click();
    await (await chooser).setFiles(file);
}
