/** At Home, since the screen that the address names may be the one that failed. */
export const restartApp = (): void => location.assign('/');
