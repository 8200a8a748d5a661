import type { Browser } from 'playwright-core';
import { startEhr } from '../../dev/ehr/startEhr';
import { TIME_ZONE } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { LOGINS } from '../../dev/logins';
import { launchChromium, openPreview } from '../../dev/preview';
import { Guide } from '../../dev/screenshots/Guide';
import { seed } from '../../dev/seed/seed';
import { createWording } from '../../src/ui/text/wording';
import { decodePicture } from '../support/decodePicture';
import { storedWhere } from '../support/server';

const ehr = startEhr();
let browser: Browser;

beforeAll(async () => {
  await seed((await ehr).endpoint, TIME_ZONE);
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(async () => Promise.all([browser.close(), (await ehr).close()]));

async function signedInAs(account: { email: string }, width: number): Promise<Guide> {
  const guide = new Guide(
    await openPreview(browser, { viewport: { width, height: 844 } }),
    createWording('en').t,
  );
  await guide.signIn(account);
  return guide;
}

test('a newcomer checks a patient in, meets a block, saves another pack and sends it on', async () => {
  const guide = await signedInAs(LOGINS.nurse, 1000);

  await guide.tap(
    'Check in at Sakura Family Clinic',
    'Mori Hana',
    'Start vaccination',
    'Sample: Too soon',
  );
  await guide.see('Blocked: Too soon after dose 1');
  await guide.tap('Scan another pack', 'Sample: Good', 'Save', 'Send to EHR');
  await guide.page.getByText('Sent', { exact: true }).waitFor();

  expect(await (await ehr).immunizations()).toMatchObject([{ lotNumber: 'Y140L' }]);
  expect(await guide.page.getByTestId('stand-ins').innerText()).toContain('lot Y140L');
});

test('a record saved offline lies encrypted in storage, and is uploaded after a reload', async () => {
  const guide = await signedInAs(LOGINS.nurse, 1000);
  await guide.tap('Ueda Fumiko');
  await guide.see('Reported by patient');
  await guide.tap('Flight mode', 'Start vaccination', PRODUCTS.influenza.name, 'Save');
  await guide.see('Pending sync');

  const entries = await guide.page.evaluate(() => Object.entries<string>(localStorage));
  const sealed = entries
    .filter(([key]) => /^(queue|cache)\//.test(key))
    .map(([, value]) => value + atob(value));
  expect(sealed.join()).not.toMatch(/Fumiko|SF210|^$/);

  await guide.page.reload();
  await guide.tap('Records');
  await guide.see('Every dose given at this clinic');
  await guide.tap('Ueda Fumiko');
  await guide.see('Saved by Abe Yui');
});

test("the reception code is readable from a dark screen, and is the clinic's active token", async () => {
  const guide = await signedInAs(LOGINS.admin, 360);
  await guide.page.emulateMedia({ colorScheme: 'dark' });

  await guide.tap('Reception QR');
  await guide.see('Patients scan this');

  const token = await decodePicture(await guide.page.screenshot());
  expect(await storedWhere('checkinTokens', 'token', token)).toMatchObject([{ active: true }]);
});
