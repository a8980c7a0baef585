/** How this browser installs the app: not without https, by Apple's Share menu, at a tap, or by its own menu. */
export type InstallWay = 'insecure' | 'apple' | 'prompt' | 'menu';

/** What the page tells its service worker. */
export type WorkerMessage = { kind: 'take-over' } | { kind: 'in-use'; isInstalled: boolean; loadedPaths: string[] };
