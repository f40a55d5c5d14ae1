import { type Href, router } from "expo-router";

export const DOUBLE_TAP_INTERVAL_MS = 300;

let lastPushTimeMs = 0;

/** Ignores the second tap of a double tap, which would stack the same screen twice. */
export function pushRoute(href: Href): void {
  // The difference is negative after the system clock is set back.
  if (Math.abs(Date.now() - lastPushTimeMs) >= DOUBLE_TAP_INTERVAL_MS) {
    lastPushTimeMs = Date.now();
    router.push(href);
  }
}
