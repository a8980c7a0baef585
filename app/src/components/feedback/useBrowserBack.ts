/** On a phone, a sheet or a dialog takes the Back button by itself. */
export const useBrowserBack = (_isOpen: boolean, _close: () => void): void => undefined;
