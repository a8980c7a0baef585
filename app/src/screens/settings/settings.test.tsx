import { restartApp, see, startApp, tap } from '../../../test/start-app';

test('the chosen currency outlasts a restart', async () => {
  await startApp();
  await tap('Settings');
  await tap(/Currency/);
  await tap(/GBP/, 'radio');
  await see('Saved');
  await restartApp();
  await tap('Settings');
  expect(await see('GBP')).toBeOnTheScreen();
});
