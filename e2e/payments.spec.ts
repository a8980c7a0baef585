import { jpeg } from '../app/test/images';
import { IDS, paidHome } from '../app/test/paid-home';
import { checkLook, expect, fill, home, see, shown, startApp, tap, test } from './support/app';
import { addPhotos, expectLoaded, file, photosDone, printedPage } from './support/photos';

const today = '2025-05-10';
const receipts = (page) => page.getByRole('button', { name: /^Receipt for/ });

test('with nothing to pay, the tab says what to do', async ({ page }) => {
  await startApp(page, home(), { path: '/payments' });
  await see(page, 'Nothing to pay yet');
  await checkLook(page, 'payments-empty');
});

test('dues are paid together with one receipt, which outlasts the meter that held it', async ({ page }) => {
  await startApp(page, paidHome(), { path: '/payments', today });
  await see(page, '$85.00');
  await checkLook(page, 'payments');
  await tap(page, 'Mark 2 readings as paid');
  await addPhotos(page, 'Take photo', await file('receipt.jpg', jpeg(900, 1200)));
  await see(page, '1 of 10');
  await checkLook(page, 'pay');
  await tap(page, 'Save payment');
  await see(page, 'Nothing is due');
  await expect(receipts(page)).toHaveAccessibleName(/Water, Gas/);

  await page.goto(`/meter?meterId=${IDS.water}`);
  await tap(page, 'Delete meter');
  await tap(page, 'Delete');
  await see(page, /deleted/);
  await page.goto(`/payment/${IDS.gasApril}`);
  await see(page, 'Paid May 10, 2025');
  await expectLoaded(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'));
  await checkLook(page, 'payment');
});

test('the sample home has payments and drawn receipts', async ({ page }) => {
  await startApp(page, [], { today });
  await tap(page, 'Look at a sample home');
  await tap(page, 'Payments', 'tab');
  await tap(page, 'Show receipts as a grid');
  await receipts(page).first().scrollIntoViewIfNeeded();
  await expectLoaded(receipts(page).first().locator('img'));
  await checkLook(page, 'payments-grid');
});

test('a part payment leaves the rest due', async ({ page }) => {
  await startApp(page, paidHome(), { path: '/payments', today });
  await tap(page, /^Gas/);
  await fill(page, 'Amount paid', '20,505');
  await fill(page, 'Date paid', '2025-05-11');
  await tap(page, 'Save payment');
  await see(page, 'The date paid cannot be in the future.');
  await fill(page, 'Amount paid', '20,5');
  await fill(page, 'Date paid', '2025-05-04');
  await checkLook(page, 'pay-one');
  await tap(page, 'Save payment');
  await see(page, '$64.50');
  await tap(page, /Underpaid by \$34.50/);
  await see(page, 'The amount is $55.00, and $20.50 was paid.');
  await checkLook(page, 'payment-part');
  await tap(page, /Mark the remaining/);
  await see(page, /added to what was already paid/);
  await tap(page, 'Back');

  await tap(page, 'Edit payment');
  await fill(page, 'Amount paid', '60');
  await checkLook(page, 'payment-editor');
  await tap(page, 'Save');
  await see(page, 'Overpaid by $5.00');
  await tap(page, 'Back');
  await see(page, 'Gas is $5.00 in credit.');
  await tap(page, /Overpaid/);
  await tap(page, 'Mark as not paid');
  await see(page, '$85.00');
});

test("March's receipt is three taps and a word from Home", async ({ page }) => {
  await startApp(page, paidHome(), { path: `/payment/${IDS.march}`, today });
  await addPhotos(page, 'Take photo', await file('receipt.jpg', jpeg(900, 1200)));
  await photosDone(page);
  await page.goto('/');

  await tap(page, 'Payments', 'tab');
  await tap(page, 'Search payments', 'searchbox');
  await page.keyboard.type('march');
  await expect(shown(page, '$20.00')).toHaveCount(0);
  await checkLook(page, 'payments-search');
  await receipts(page).click();
  await expectLoaded(page.getByRole('img', { name: 'Photo' }));
  for (const text of ['Water', 'Mar 1 – Apr 1, 2025', '$45.20', 'Paid May 2, 2025']) await see(page, text);

  await page.keyboard.press('Escape');
  await tap(page, 'Clear search');
  await tap(page, 'Without a receipt', 'checkbox');
  await see(page, '$20.00 in 1 payment');
  await tap(page, 'Meter');
  await checkLook(page, 'payments-meters');
  await tap(page, 'Gas', 'radio');
  await see(page, 'No payment matches');
  await tap(page, 'Clear search and filters');
  await see(page, '$65.20 in 2 payments');
});

test('the proof holds the calculation and the receipt, and names stay text', async ({ page, context }, testInfo) => {
  const names = { name: '<img src=x onerror=alert(1)> & Дом 家', waterName: 'מים </h3>Νερό' };
  await startApp(page, paidHome(names), { path: `/payment/${IDS.march}`, today });
  await addPhotos(page, 'Gallery', await file('receipt.jpg', jpeg(760, 1600)));
  await photosDone(page);
  await tap(page, 'Back');
  await tap(page, 'Payments', 'tab');
  await tap(page, 'Proof');

  const proof = await context.newPage();
  await proof.setContent(await printedPage(page));
  for (const text of [
    names.name,
    names.waterName,
    'W-4471',
    'Total paid $65.20',
    '11.3 m³',
    '4.00',
    'Paid May 2, 2025',
  ])
    await see(proof, text);
  await expect(proof.locator('img')).toHaveCount(0);
  await expect(proof.locator('figcaption')).toHaveText([/part 1 of 2/, /part 2 of 2/]);
  await proof.pdf({ path: `${process.env.SCREENSHOTS ?? testInfo.outputDir}/proof.pdf`, format: 'A4' });
});
