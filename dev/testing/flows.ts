import { screen, within } from "@testing-library/react-native";

import { requireValue } from "./basePacks";
import {
  type Element,
  navigateBack,
  performAccessibilityAction,
  pressButton,
  pressControl,
  selectTab,
  typeText,
} from "./interactions";

export function getText(element: Element | string): string {
  return typeof element === "string" ? element : element.children.map(getText).join("");
}

export function getHeading(name: string | RegExp): Element {
  return screen.getByRole("heading", { name });
}

export function getButton(name: string | RegExp): Element {
  return screen.getByRole("button", { name });
}

export function getDailyHeadword(): string {
  const [firstCardLink] = screen.getAllByHintText("Open the entry");
  return getText(within(requireValue(firstCardLink)).getByRole("heading"));
}

export function getFirstChoice(): Element {
  return requireValue(within(screen.getByLabelText("Possible answers")).getAllByRole("button")[0]);
}

export async function pickLevel(levelName: string): Promise<void> {
  await pressButton(/^Level: /);
  await pressControl("radio", levelName);
}

/** Starts and ends on a tab. */
export async function changeProfileLevel(levelName: string): Promise<void> {
  await pressButton("Settings");
  await pickLevel(levelName);
  await navigateBack();
}

export async function raisePreviewLevel(): Promise<void> {
  await performAccessibilityAction(
    screen.getByRole("adjustable", { name: "Reading level" }),
    "increment"
  );
}

export async function searchWord(query: string): Promise<void> {
  await selectTab("Search");
  await typeText("Search for a word", query);
}

/** Starts on a tab, and ends on the summary of a review of one card. */
export async function reviewDueCard(gradeLabel: string): Promise<void> {
  await selectTab("My words");
  await pressButton("Review 1 word");
  await pressButton("Show the answer");
  await pressButton(gradeLabel);
}
