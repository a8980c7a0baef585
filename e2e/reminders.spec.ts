import { newReading, note, reminder, template, twoMeters, WATER } from '../app/test/messaging-data';
import { checkLook, expect, fill, see, startApp, tap, test } from './support/app';

/** A headless browser has no notification centre, so this one keeps what it is given. */
const standInNotifications = (page, permission) =>
  page.addInitScript((initial) => {
    globalThis.notified = [];
    globalThis.Notification = class {
      static permission = initial;
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        globalThis.notified.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, permission);

const notified = (page) => page.evaluate(() => globalThis.notified.map(({ title, body }) => `${title}: ${body}`));

/** Moves the clock to this time in the browser's zone, and fires the timers that are due. */
async function advanceTo(page, time) {
  await page.clock.fastForward(Date.parse(`${time}+01:00`) - (await page.evaluate(() => Date.now())));
}

test('acceptance 7: a reminder set two minutes ahead appears at that time, and opens Send', async ({ page }) => {
  await standInNotifications(page, 'granted');
  await page.clock.install({ time: '2025-01-15T12:00:00+01:00' });
  await startApp(page, [...twoMeters(), newReading(), template()]);
  await tap(page, 'Settings');
  await tap(page, 'Reminders');
  await see(page, /reminders show only while this app is open/);
  await tap(page, 'New reminder');
  await tap(page, 'Send readings', 'radio');
  await tap(page, /Water/, 'checkbox');
  await tap(page, '15', 'radio');
  await fill(page, 'Time', '12:02');
  await tap(page, 'Save');
  await see(page, /Day 15 at 12:02/);

  await advanceTo(page, '2025-01-15T12:01:45');
  expect(await notified(page)).toEqual([]);
  await advanceTo(page, '2025-01-15T12:02:00');
  expect(await notified(page)).toEqual(['Time to send your readings: Electricity']);
  await page.evaluate(() => globalThis.notified[0].onclick());
  await see(page, 'Electricity: 1200 / 600');

  await advanceTo(page, '2025-02-01T12:00:00');
  await advanceTo(page, '2025-02-15T12:02:00');
  expect(await notified(page)).toHaveLength(2);
});

test('acceptance 8: without permission a banner leads to the settings, and reminders stay', async ({ page }) => {
  await standInNotifications(page, 'denied');
  const lastDay = reminder({ kind: 'enter', meterIds: [WATER], dayOfMonth: -1, enabled: false });
  await startApp(page, [...twoMeters(), reminder(), lastDay], { path: '/reminders' });
  await see(page, 'Notifications are off');
  await see(page, /allow notifications in this site’s settings/);
  await expect(page.getByRole('switch', { name: /Send readings, Day 20/ })).toBeChecked();
  await checkLook(page, 'reminders');
  await page.evaluate(() => (Notification.permission = 'granted'));
  await tap(page, 'Check again');
  await see(page, /reminders show only while this app is open/);
  await tap(page, /Last day at/);
  await checkLook(page, 'reminder-editor');
});

test('a note that falls due appears once permission is given, and opens', async ({ page }) => {
  await standInNotifications(page, 'default');
  await page.clock.install({ time: '2025-01-15T12:00:00+01:00' });
  const due = note('Boiler', { body: 'Yearly check', dueAt: '2025-01-16T08:00:00.000Z', reminderOn: true });
  await startApp(page, [due], { path: '/reminders' });
  await tap(page, 'Allow notifications');
  await see(page, /reminders show only while this app is open/);
  await advanceTo(page, '2025-01-16T09:00:00');
  expect(await notified(page)).toEqual(['Boiler: Yearly check']);
  await page.evaluate(() => globalThis.notified[0].onclick());
  await see(page, 'Edit note');
});
