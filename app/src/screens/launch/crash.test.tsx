import { render } from '@testing-library/react-native';
import { App } from '@/App';
import { useErrorLog } from '@/lib/error-log';
import { restartApp } from '@/lib/restart';
import { see, tap } from '../../../test/start-app';

jest.mock('@/lib/restart');
jest.mock('@/navigation/Root', () => ({
  Root() {
    throw new RangeError('Cellar');
  },
}));

test('a screen that cannot be drawn is logged, and offers a restart', async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<App />);
  await see('Something went wrong');
  expect(useErrorLog.getState().lines).toEqual([expect.stringContaining('draw a screen: RangeError')]);
  await tap('Restart the app');
  expect(restartApp).toHaveBeenCalledTimes(1);
});
