import * as screens from './later-screens';

export type LaterScreens = typeof screens;

/** A screen that the web loads after Home. A phone has them all in its one bundle. */
export const later = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] => screens[name];

export const loadLaterScreens = (): void => undefined;
