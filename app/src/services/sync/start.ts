import { AppState } from 'react-native';
import { logFailure } from '@/lib/error-log';
import { onNetworkReturn } from '@/lib/network';
import { currentScope, LOCAL_SCOPE } from '@/stores/scope';
import { finishInterruptedMove, joiningScope } from '../account/move-data';
import { forgetTokens } from '../account/tokens';
import { connect, disconnect, refreshConnection } from './connection';

/** Runs once data is open. Returns how to stop. */
export function startSync(): () => void {
  let stopped = false;

  async function resume(): Promise<void> {
    // The keychain outlives a reinstall on iOS.
    if (currentScope().scope === LOCAL_SCOPE && !joiningScope.get()) return forgetTokens();
    // A move that fails again leaves the data where it is, for the next launch.
    await finishInterruptedMove().catch(logFailure('move local data'));
    if (!stopped) await connect();
  }
  void resume();

  const stopWatchingNetwork = onNetworkReturn(refreshConnection);
  const foreground = AppState.addEventListener('change', (state) => void (state !== 'inactive' && refreshConnection()));

  return () => {
    stopped = true;
    stopWatchingNetwork();
    foreground?.remove();
    disconnect();
  };
}
