import { type Href, router } from "expo-router";

export const DOUBLE_TAP_INTERVAL_MS = 300;

let lastPush = { target: "", timeMs: 0 };

/** Ignores the second tap of a double tap, which would stack the same screen twice. */
export function pushRoute(href: Href): void {
  const push = { target: JSON.stringify(href), timeMs: Date.now() };
  // The difference is negative after the system clock is set back.
  const elapsedMs = Math.abs(push.timeMs - lastPush.timeMs);
  if (push.target !== lastPush.target || elapsedMs >= DOUBLE_TAP_INTERVAL_MS) {
    lastPush = push;
    router.push(href);
  }
}
