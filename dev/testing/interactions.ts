import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Dimensions } from "react-native";

import { GroupedList } from "../../components/ui/GroupedList";

export type Element = ReturnType<typeof screen.getByRole>;
type Role = "button" | "link" | "radio" | "tab";

/** Each step lets one round of queries resolve and render. Together they outlast `TapGuard`. */
const IDLE_STEP_COUNT = 16;
const IDLE_STEP_MS = 50;

const ROW_HEIGHT = 70;

const measuredViews = new WeakSet<Element>();

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A scroll view gets the size of the window, and any other view that of a row. */
export function fireLayoutEvent(view: Element): void {
  const { width, height } = Dimensions.get("window");
  const layout = { x: 0, y: 0, width, height: view.props.onScroll ? height : ROW_HEIGHT };
  fireEvent(view, "layout", { nativeEvent: { layout } });
}

/** LegendList shows its rows once it and they are measured. Returns whether any view was new. */
function measureNewListViews(): boolean {
  const views = screen
    .UNSAFE_queryAllByType(GroupedList)
    .flatMap((list) =>
      list.findAll(({ type, props }) => typeof type === "string" && props.onLayout)
    )
    .filter((view) => !measuredViews.has(view));
  act(() => {
    for (const view of views) {
      measuredViews.add(view);
      fireLayoutEvent(view);
    }
  });
  return views.length > 0;
}

export async function waitUntilIdle(): Promise<void> {
  do {
    for (let step = 0; step < IDLE_STEP_COUNT; step++) {
      await advanceTime(IDLE_STEP_MS);
    }
  } while (measureNewListViews());
}

export async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await waitUntilIdle();
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await pressElement(screen.getByRole(role, { name }));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl("button", name);
}

/** The second press arrives before the write of the first one ends. */
export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  await pressElement(button);
}

export async function selectTab(name: string | RegExp): Promise<void> {
  await pressControl("tab", name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function performAccessibilityAction(
  element: Element,
  actionName: string
): Promise<void> {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await waitUntilIdle();
}

/** Does what the native back button and the back gesture do. */
export async function navigateBack(): Promise<void> {
  act(() => router.back());
  await waitUntilIdle();
}
