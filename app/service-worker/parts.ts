/** Files that not every device needs, such as a large decoder or one language. Each part has a cache of its own. */
export interface Part {
  /** The same from one release to the next. */
  name: string;
  /** These change with the files' content. */
  paths: string[];
  /** An installed app stores it before its first use. */
  isForInstalledApp: boolean;
}

const PREFIX = 'part-';

export const isInUse = ({ name }: Part): Promise<boolean> => caches.has(PREFIX + name);

export async function servePart({ name }: Part, path: string): Promise<Response> {
  const cache = await caches.open(PREFIX + name);
  const stored = await cache.match(path);
  if (stored) return stored;
  const reply = await fetch(path);
  // On a full disk the file still serves this once.
  if (reply.ok) await Promise.allSettled([cache.put(path, reply.clone())]);
  return reply;
}

/** One file at a time, so that the app's own calls never queue behind these. A broken download goes on where it stopped. */
export async function storePart({ name, paths }: Part): Promise<void> {
  const cache = await caches.open(PREFIX + name);
  for (const path of paths) if (!(await cache.match(path))) await cache.add(path);
}

export async function dropOutdated(parts: readonly Part[]): Promise<void> {
  const current = new Set(parts.flatMap(({ paths }) => paths));
  for (const name of (await caches.keys()).filter((key) => key.startsWith(PREFIX))) {
    const cache = await caches.open(name);
    for (const request of await cache.keys())
      if (!current.has(new URL(request.url).pathname)) await cache.delete(request);
  }
}
