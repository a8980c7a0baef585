import { copyRows } from '../../src/services/account/join';
import { ApiError, failedWith } from '../../src/services/api/api';
import { acceptSkew } from '../../src/services/sync/clock';
import { pullOnly, syncRows } from '../../src/services/sync/sync-rows';
import { uploadPhotos } from '../../src/services/sync/uploads';
import { openRowStore } from '../../src/stores/rows/row-store';
import { memoryDisk } from '../memory-disk';
import { createOldPhone } from './format-one';

class Crash extends Error {}

const JPEG = { arrayBuffer: async () => Uint8Array.of(0xff, 0xd8).buffer };

/**
 * A phone that runs `oldPhone` until it is upgraded, and then the app's own store and sync. `world.meanwhile()` lets
 * anything else happen, and is called on each side of each request. While `world.stormy`, requests and replies get
 * lost, and the app dies just before or after a write.
 */
export function createDevice(world, skewMs: number, futureChanges) {
  let disk = memoryDisk();
  let { account } = world;
  const now = () => world.nowMs + skewMs + device.clockErrorMs;
  const fails = (share) => world.stormy && world.random() < share;

  async function launch() {
    let dead = false;
    const failingDisk = {
      ...disk,
      async write(entries) {
        if (dead) throw new Crash();
        if (!device.store || !fails(0.06)) return disk.write(entries);
        dead = true;
        if (fails(0.5)) await disk.write(entries);
        throw new Crash();
      },
    };
    device.store = undefined;
    const store = (device.store = await openRowStore(failingDisk, now));
    futureChanges.settle(store);
    store.state.subscribe(() => futureChanges.settle(store));
    device.finishSaves = () =>
      device.attempt(async () => {
        await store.transact(() => {});
        if (dead) throw new Crash();
      });
  }

  const overBadLink =
    (call) =>
    async (...inputs) => {
      await world.meanwhile();
      if (fails(0.1)) throw new ApiError('unreachable');
      const reply = await call(...inputs);
      await world.meanwhile();
      if (fails(0.1)) throw new ApiError('unreachable');
      return reply;
    };
  const apiOf = ({ push, pull, uploadPhoto }) => ({
    push: overBadLink(push),
    pull: overBadLink(pull),
    uploadPhoto: overBadLink(uploadPhoto),
  });

  /** What the user does once the server has lost the account. */
  async function moveTo(newAccount) {
    const newDisk = memoryDisk();
    const newStore = await openRowStore(newDisk, now);
    await pullOnly(newStore, apiOf(newAccount));
    await copyRows(device.store, newStore, true);
    [account, disk] = [newAccount, newDisk];
    await launch();
  }

  const device = {
    now,
    clockErrorMs: 0,
    futureChanges,
    oldPhone: createOldPhone(world, now),
    store: undefined,
    undo: [[], []],
    photoIds: [],
    isSyncing: false,

    /** The first launch may be cut off after any record of the upgrade. */
    async upgrade(epoch) {
      await disk.write(device.oldPhone.diskEntries(epoch));
      device.oldPhone = undefined;
      let isCut = false;
      async function write(entries) {
        if (!isCut) await disk.write(entries.slice(0, world.below(entries.length)));
        isCut = true;
      }
      if (fails(0.3)) await openRowStore({ ...disk, write }, now);
      await launch();
    },

    /** Says whether the work finished. After a crash, the app starts again from its disk. */
    async attempt(work) {
      const { store } = device;
      try {
        await work(store);
        return true;
      } catch (error) {
        if (!(error instanceof Crash || error instanceof ApiError)) throw error;
        if (error instanceof Crash && store === device.store) await launch();
        return false;
      }
    },

    async sync() {
      if (device.isSyncing) return;
      device.isSyncing = true;
      const files = { list: async () => device.photoIds, formPart: async () => JPEG };
      await device.attempt(async (store) => {
        const api = apiOf(account);
        try {
          const heldBack = await syncRows(store, api);
          if (heldBack.skewMs !== null && fails(0.3)) await acceptSkew(store, heldBack.skewMs);
        } catch (error) {
          if (!failedWith(error, 'account-gone')) throw error;
          return moveTo(world.account);
        }
        await uploadPhotos({ scope: 'account', store, files }, api, () => undefined);
      });
      device.isSyncing = false;
    },
  };
  return device;
}
