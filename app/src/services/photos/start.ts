import { logFailure } from '@/lib/error-log';
import { currentScope } from '@/stores/scope';
import { sweepPhotos } from './sweep';

/** Late enough to cost the launch nothing. */
const SWEEP_DELAY_MS = 5000;

/** Runs once data is open. Returns how to stop. */
export function startPhotos(): () => void {
  // A sweep that fails is made up for at the next launch.
  const timer = setTimeout(() => sweepPhotos(currentScope()).catch(logFailure('sweep photos')), SWEEP_DELAY_MS);
  return () => clearTimeout(timer);
}
