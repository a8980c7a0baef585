import type { InstallWay } from './web-app.types';

// The system installs and updates the phone app.

/** Stores the app for use with no network, and watches for a new release. Returns how to stop. */
export const startWebApp = (): (() => void) => () => undefined;

/** None where the app is installed. */
export const useInstallWay = (): InstallWay | null => null;

export const promptToInstall = async (): Promise<void> => undefined;

export const useIsUpdateReady = (): boolean => false;

export const applyUpdate = (): void => undefined;
