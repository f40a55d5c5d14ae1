/**
 * A browser needs a name on each dialog, and react-native-element-dropdown passes none to its
 * Modal. This names a dialog after the button that opened it.
 */
export function labelDialogs(): void {
  let lastButtonLabel = "";
  document.addEventListener(
    "click",
    ({ target }) => {
      lastButtonLabel = (target instanceof Element && target.closest("button")?.ariaLabel) || "";
    },
    { capture: true }
  );
  new MutationObserver(() => {
    document
      .querySelector("[role=dialog]:not([aria-label])")
      ?.setAttribute("aria-label", lastButtonLabel);
  }).observe(document.body, { subtree: true, attributeFilter: ["role"] });
}
