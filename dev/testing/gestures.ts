import { act, screen } from "@testing-library/react-native";
import { type PanGesture, type PinchGesture, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { requireValue } from "./basePacks";
import { type Element, fireLayoutEvent, waitUntilIdle } from "./interactions";

const SWIPE_DISTANCE = 300;

/** Returns the gesture that a touch on `element` would start. */
function findGesture<Gesture>(element: Element, handlerName: string): Gesture {
  return element.props.gesture?.handlerName === handlerName
    ? element.props.gesture
    : findGesture(requireValue(element.parent), handlerName);
}

export async function pinchElement(element: Element, scale: number): Promise<void> {
  const pinch = findGesture<PinchGesture>(element, "PinchGestureHandler");
  act(() =>
    fireGestureHandler<PinchGesture>(pinch, [{ scale: 1 }, { scale }, { state: State.END, scale }])
  );
  await waitUntilIdle();
}

export async function swipeRowLeft(name: string): Promise<void> {
  const row = screen.getByRole("button", { name });
  // Swipeable derives its open position from the width of the row.
  fireLayoutEvent(row);
  const pan = findGesture<PanGesture>(row, "PanGestureHandler");
  const translationX = -SWIPE_DISTANCE;
  act(() =>
    fireGestureHandler<PanGesture>(pan, [
      { translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ])
  );
  await waitUntilIdle();
}
