/** Has the platform ask before the app is closed, until the result is called. A phone never asks. */
export const askBeforeClosing = (): (() => void) => () => undefined;
