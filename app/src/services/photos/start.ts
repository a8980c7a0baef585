import { currentScope } from '@/stores/scope';
import { restoreForm } from './interrupted-form';
import { sweepPhotos } from './sweep';

/** Late enough to cost the launch nothing. */
const SWEEP_DELAY_MS = 5000;

/** Runs once data is open and navigation is ready. Returns how to stop. */
export function startPhotos(): () => void {
  restoreForm();
  // A sweep that fails is made up for at the next launch.
  const timer = setTimeout(() => sweepPhotos(currentScope()).catch(() => undefined), SWEEP_DELAY_MS);
  return () => clearTimeout(timer);
}
