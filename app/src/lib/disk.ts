import { createMMKV } from 'react-native-mmkv';
import { journaledDisk } from './disk-journal';
import type { Disk } from './disk.types';

// By default MMKV discards the whole file when a checksum fails.
export const openDisk = async (name: string): Promise<Disk> =>
  journaledDisk(createMMKV({ id: name, recoveryStrategy: 'recover-on-error' }));
