/** React Native defines these globals, and Safari does not. */
function defineIdleCallbacks(): void {
  if (!('requestIdleCallback' in globalThis)) {
    Object.assign(globalThis, {
      requestIdleCallback: (callback: () => void) => setTimeout(callback),
      cancelIdleCallback: clearTimeout,
    });
  }
}

/** A phone has every font at launch. Loading one on first use lays out the whole page again. */
function loadFonts(): void {
  document.fonts.forEach((font) => void font.load());
}

/** A phone has no caret outside an input. Chromium searches the page for its position each frame. */
function removeUnusedCaret(): void {
  const selection = getSelection();
  if (selection?.isCollapsed && !document.activeElement?.matches('input, textarea')) {
    selection.removeAllRanges();
  }
}

/** Removes the differences between a browser and a phone that no `NativeServices` member covers. */
export function matchPhoneRuntime(): void {
  defineIdleCallbacks();
  loadFonts();
  document.addEventListener('click', removeUnusedCaret, { capture: true });
}
