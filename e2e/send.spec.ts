import { AWKWARD, mailTemplate, template, twoMeters } from '../app/test/messaging-data';
import { checkLook, expect, field, fill, historyRow, home, see, shown, startApp, tap, test } from './support/app';
import { linkOf } from './support/composer';

const today = '2024-02-22';

test('acceptance 6: the preview reaches the composer, and "Sent" marks the reading', async ({ page }) => {
  await startApp(page, [...twoMeters(), template(), mailTemplate({ name: 'Tax office' })], { today });
  await tap(page, 'Send');
  await tap(page, /Water/, 'checkbox');
  await see(page, 'Electricity: 1100 / 550');
  await checkLook(page, 'send');
  expect(await linkOf(page, 'Send by SMS')).toBe('sms:+15550100199?body=Electricity%3A%201100%20%2F%20550');
  await checkLook(page, 'send-question');
  await tap(page, 'Sent');
  await see(page, 'Reading marked as sent');

  await tap(page, /^Electricity/);
  await expect(historyRow(page, 'Feb 20, 2024')).toContainText('Sent');
  await expect(historyRow(page, 'Jan 20, 2024')).not.toContainText('Sent');
});

test('a reading that is corrected after it was sent says so, and is offered again', async ({ page }) => {
  await startApp(page, [...home([{ readings: { '2024-01-20': 1000, '2024-02-20': 1100 } }]), template()], { today });
  await tap(page, 'Send');
  await linkOf(page, 'Send by SMS');
  await tap(page, 'Sent');
  await see(page, 'Reading marked as sent');
  await tap(page, /^Electricity/);
  await historyRow(page, 'Feb 20, 2024').click();
  await tap(page, 'Edit reading');
  await fill(page, 'Reading', '1110');
  await tap(page, 'Save');
  await expect(historyRow(page, 'Feb 20, 2024')).toContainText('Changed since sent');
  await historyRow(page, 'Feb 20, 2024').click();
  await checkLook(page, 'send-changed-sheet');
  await tap(page, 'Send again');
  await see(page, 'Electricity: 1110');

  await page.goto('/send');
  await expect(page.getByRole('checkbox', { name: /Changed since it was sent on Feb 22, 2024/ })).toBeChecked();
  await checkLook(page, 'send-changed');
});

test('awkward text reaches the mail app and the clipboard unchanged', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startApp(page, [...twoMeters('{total}'), mailTemplate({ body: `${AWKWARD} {meter}` })], {
    path: '/send',
    today,
  });
  const { pathname, search } = new URL(await linkOf(page, 'Send by e-mail'));
  expect([pathname, ...search.split('&').map(decodeURIComponent)]).toEqual([
    'books@example.com',
    '?subject=Electricity, {total} & #1',
    `body=${AWKWARD.replace('\n', '\r\n')} Electricity, {total}`,
  ]);
  await tap(page, 'Copy text');
  await see(page, 'Text copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`${AWKWARD} Electricity, {total}`);
  await tap(page, 'Not sent');
  await expect(shown(page, /Already sent/)).toHaveCount(0);
});

test('a first template is written with the palette and is then ready to send', async ({ page }) => {
  await startApp(page, twoMeters(), { path: '/send', today });
  await checkLook(page, 'send-empty');
  await tap(page, 'New template');
  await see(page, /Electricity: 1100 \/ 550\s+Water: 12.5\s+Total: —/);
  await see(page, 'Water has no tariff for this reading’s date.');
  await fill(page, 'Phone number', '12-34');
  await tap(page, 'Save');
  await see(page, 'Fill this in.');
  await see(page, 'A phone number needs at least 5 digits.');
  await checkLook(page, 'template-editor');

  await fill(page, 'Message', 'ab');
  await page.keyboard.press('ArrowLeft');
  await tap(page, '{meter}');
  await tap(page, '{#meters}…{/meters}');
  await tap(page, '{value}');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type(' m³ {oops}');
  await expect(field(page, 'Message')).toHaveValue('a{meter}{#meters}{value} m³ {oops}{/meters}b');
  await see(page, 'Not filled in, so sent as typed: {oops}');
  await page.keyboard.type(' used so far');
  await see(page, /Sent as 2 SMS segments\. Because of “³”/);
  await shown(page, /has no tariff|Not filled in/).scrollIntoViewIfNeeded();
  await checkLook(page, 'template-preview');

  await tap(page, 'E-mail', 'radio');
  await see(page, 'Enter one address, such as name@example.com.');
  await fill(page, 'Subject', 'For ');
  await tap(page, '{household}');
  await see(page, 'For Flat');
  await fill(page, 'Name', 'Landlord');
  await fill(page, 'E-mail address', ' rent@example.com ');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Send by e-mail' })).toBeEnabled();
  await tap(page, 'Manage templates');
  await see(page, 'E-mail to rent@example.com');
  await checkLook(page, 'templates');
});

test('an old or already sent reading goes into the message only when ticked', async ({ page }) => {
  const meters = [
    { name: 'Electricity', readings: { '2024-02-20': 1100 } },
    { name: 'Gas', readings: { '2023-11-14': 500 } },
    {
      name: 'Water',
      readings: {
        '2024-02-20': { values: 12, enteredAt: '2024-02-20T12:00:00.000Z', submittedAt: '2024-02-21T12:00:00.000Z' },
      },
    },
  ];
  await startApp(page, [...home(meters), template()], { path: '/send', today });
  await see(page, 'Electricity: 1100');
  await expect(page.getByRole('checkbox', { name: /Water.*Already sent on Feb 21, 2024/ })).not.toBeChecked();
  await checkLook(page, 'send-doubts');
  await tap(page, /Gas.*Read 100 days ago/, 'checkbox');
  await see(page, 'Electricity, Gas: 1100, 500');

  await startApp(page, [], { path: '/send', today: '2024-04-01' });
  await see(page, /There is no new reading to send/);
  await expect(page.getByRole('button', { name: 'Send by SMS' })).toBeDisabled();
  await tap(page, 'Add reading');
  await fill(page, 'Electricity', '1200');
  await tap(page, 'Save and send');
  await see(page, 'Electricity: 1200');
});
