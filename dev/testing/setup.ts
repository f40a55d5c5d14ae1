import { format } from "node:util";

import { Dimensions, View } from "react-native";
import "react-native-gesture-handler/jestSetup";

// Metro bundles the sources of this package. Its CommonJS build, which Jest resolves, lacks worklets.
jest.mock("react-native-gesture-handler", () =>
  jest.requireActual("react-native-gesture-handler/src")
);
jest.mock("react-native-gesture-handler/jest-utils", () =>
  jest.requireActual("react-native-gesture-handler/src/jestUtils")
);
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable")
);

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// expo-router's testing library replaces Reanimated with this module, which lacks both exports.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  isSharedValue: () => false,
  useReducedMotion: () => false,
}));

jest.mock("react-native-screens", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-screens"),
  Tabs: jest.requireActual("./fakeTabViews"),
}));

const CONSOLE_METHODS = ["error", "warn"] as const;

beforeEach(() => {
  // The recorded calls of native mocks would retain the component tree of every earlier test.
  jest.clearAllMocks();
  CONSOLE_METHODS.forEach((method) => jest.spyOn(console, method).mockImplementation());
});

// React reports an update outside act(), a duplicate key or an unhandled navigation only there.
afterEach(() => {
  const [firstCall] = CONSOLE_METHODS.flatMap((method) => jest.mocked(console[method]).mock.calls);
  if (firstCall) {
    throw new Error(`Unexpected console output: ${format(...firstCall)}`);
  }
});

// React Native's Jest setup reports a system font scale of 2.
const PHONE_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });

// A dropdown opens only once it has measured its anchor.
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation((callback) => callback(0, 0, PHONE_METRICS.width, 0));

// React captures a stack trace per element in development, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
