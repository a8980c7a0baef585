import { createMMKV } from 'react-native-mmkv';
import type { Disk, DiskWrite } from './disk.types';

export async function openDisk(name: string): Promise<Disk> {
  // By default MMKV discards the whole file when a checksum fails.
  const mmkv = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
  const put = ([key, value]: DiskWrite): unknown => (value === null ? mmkv.remove(key) : mmkv.set(key, value));

  return {
    scan: async (visit) => mmkv.getAllKeys().forEach((key) => visit(key, mmkv.getString(key) ?? '')),
    async write(entries) {
      const overwritten: DiskWrite[] = [];
      try {
        for (const entry of entries) {
          const before = mmkv.getString(entry[0]) ?? null;
          put(entry);
          overwritten.push([entry[0], before]);
        }
      } catch (error) {
        // MMKV has no transactions, and a save reported as failed must not be half there.
        overwritten.reverse().forEach(put);
        throw error;
      }
    },
    erase: async () => mmkv.clearAll(),
  };
}
