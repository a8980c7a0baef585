import { create } from 'zustand';
import { logFailure } from './error-log';
import { isDisplaced } from './only-window';
import type { InstallWay, WorkerMessage } from './web-app.types';

type InstallOffer = Event & { prompt(): Promise<unknown> };

interface WebApp {
  isInstalled: boolean;
  offer: InstallOffer | null;
  /** The worker of a newer release, which has stored all its files. */
  update: ServiceWorker | null;
}

const useWebApp = create<WebApp>(() => ({
  isInstalled:
    matchMedia('(display-mode: standalone)').matches || ('standalone' in navigator && navigator.standalone === true),
  offer: null,
  update: null,
}));

addEventListener('beforeinstallprompt', (offer) => useWebApp.setState({ offer: offer as InstallOffer }));
addEventListener('appinstalled', () => useWebApp.setState({ isInstalled: true }));

export const useInstallWay = (): InstallWay | null =>
  useWebApp(({ isInstalled, offer }) => {
    if (!isSecureContext) return 'insecure';
    if (isInstalled) return null;
    return 'standalone' in navigator ? 'apple' : offer ? 'prompt' : 'menu';
  });

export async function promptToInstall(): Promise<void> {
  const { offer } = useWebApp.getState();
  // An offer serves once.
  useWebApp.setState({ offer: null });
  await offer?.prompt().catch(logFailure('offer to install'));
}

const tell = (worker: ServiceWorker | null, message: WorkerMessage): void => worker?.postMessage(message);

export const useIsUpdateReady = (): boolean => useWebApp(({ update }) => update !== null);

export function applyUpdate(): void {
  navigator.serviceWorker.addEventListener('controllerchange', () => isDisplaced() || location.reload());
  tell(useWebApp.getState().update, { kind: 'take-over' });
}

const wasReloaded = (): boolean =>
  performance.getEntriesByType('navigation').some((entry) => (entry as PerformanceNavigationTiming).type === 'reload');

function watch(registration: ServiceWorkerRegistration, signal: AbortSignal): void {
  const noteUpdate = (): void => useWebApp.setState({ update: registration.waiting });
  const followInstall = (): void => registration.installing?.addEventListener('statechange', noteUpdate, { signal });
  registration.addEventListener('updatefound', followInstall, { signal });
  followInstall();
  noteUpdate();
  // A browser starts a waiting release only once every tab has closed, but people expect it of a reload.
  if (registration.waiting && wasReloaded()) applyUpdate();

  function refresh(): void {
    const loadedPaths = performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname);
    tell(registration.active, { kind: 'in-use', isInstalled: useWebApp.getState().isInstalled, loadedPaths });
    // With no network the check fails, and the next one makes up for it.
    registration.update().catch(() => undefined);
  }
  for (const type of ['appinstalled', 'online', 'visibilitychange']) addEventListener(type, refresh, { signal });
  refresh();
}

export function startWebApp(): () => void {
  const running = new AbortController();
  // Plain http has no service workers, and the development server builds none.
  if ('serviceWorker' in navigator && !__DEV__) {
    navigator.serviceWorker.register('/service-worker.js').catch(logFailure('store the app for offline use'));
    void navigator.serviceWorker.ready.then((registration) => watch(registration, running.signal));
  }
  return () => running.abort();
}
