/** In a browser, Escape closes the top sheet, as Android's back button does. */
export function closeSheetOnEscape(): void {
  document.addEventListener('keydown', ({ key }) => {
    if (key !== 'Escape') return;
    document
      .querySelector<HTMLElement>('[role="dialog"]:not([inert]) > [aria-label="Close"]')
      ?.click();
  });
}
