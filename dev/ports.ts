export const SERVER_PORT = 3000;
export const PREVIEW_PORT = 8081;

/** The browser tests have their own ports, so that they can run beside `npm run dev`. */
export const TEST_SERVER_PORT = 3100;
export const TEST_PREVIEW_PORT = 8181;
