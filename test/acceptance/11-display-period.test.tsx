import { createClinic } from '../../dev/fixtures/clinic';
import { createVisit } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { fill, gone, launchAs, tap, text } from '../support/app';

test('a period of 400 days is refused, and one of 7 hides an 8-day-old check-in', async () => {
  const clinic = await createClinic();
  await createVisit(clinic, { givenName: 'Eight' }, { at: Date.now() - 8 * DAY_MS });
  await createVisit(clinic, { givenName: 'Six' }, { at: Date.now() - 6 * DAY_MS });
  await launchAs(clinic.admin);
  await text('Mori Eight');
  await tap('Settings', 'Display period');

  await fill('Display period in days', '400');
  await tap('Save');
  expect(await text('Enter 1 to 365 days')).toBeOnTheScreen();

  await fill('Display period in days', '7');
  await tap('Save', 'Today');
  expect(await text('Mori Six')).toBeOnTheScreen();
  await gone(/Mori Eight|Access removed/);
});
