/** `name` is both the key of the title in the `tabs` strings and the name of the icon. */
export const TABS = [
  { route: "index", name: "discover" },
  { route: "search", name: "search" },
  { route: "words", name: "words" },
  { route: "quiz", name: "quiz" },
  { route: "progress", name: "progress" },
] as const;
