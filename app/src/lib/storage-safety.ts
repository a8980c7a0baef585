/** What may erase the app's data without the user: nothing, a browser that needs room, or some days without a visit. */
export type StorageRisk = 'none' | 'eviction' | 'expiry';

export const useStorageRisk = (): StorageRisk => 'none';
