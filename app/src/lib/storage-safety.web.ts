import { create } from 'zustand';
import type { StorageRisk } from './storage-safety';

/** Only Apple's browsers have `standalone`. They erase an unvisited site's data, unless it runs as an installed app. */
const expires = 'standalone' in navigator && navigator.standalone === false;

const usePromised = create<boolean>(() => false);

// Absent on plain http, where the browser offers no such promise.
void navigator.storage?.persist().then((isPromised) => usePromised.setState(isPromised));

export function useStorageRisk(): StorageRisk {
  const isPromised = usePromised();
  return expires ? 'expiry' : isPromised ? 'none' : 'eviction';
}
