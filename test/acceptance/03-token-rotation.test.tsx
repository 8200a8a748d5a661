import { createClinic } from '../../dev/fixtures/clinic';
import { launchAs, tap, text } from '../support/app';
import { photographReceptionCode } from '../support/receptionCode';
import { storedWhere } from '../support/server';
import { parentWithChild } from '../support/stories';

test('once the code is rotated, the old one is refused and makes no check-in', async () => {
  const clinic = await createClinic();
  const { app, child } = await parentWithChild();
  await launchAs(clinic.admin);
  await tap('Reception QR');
  const oldCode = await photographReceptionCode();

  await tap('Rotate code', 'Rotate');
  await text('The code is new. Print it for reception.');

  await expect(app.checkIn(oldCode, child.id)).rejects.toThrow('bad-token');
  expect(await storedWhere('checkins', 'institutionId', clinic.id)).toEqual([]);
});
