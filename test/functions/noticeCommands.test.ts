import { createRecord } from '../../dev/fixtures/visit';
import { issueNotice, noticeIdOf, type NoticeDraft } from '../../functions/src/notices/issueNotice';
import { usageOf } from '../../functions/src/notices/lotUsage';
import { withdrawNotice } from '../../functions/src/notices/withdrawNotice';
import { aLot, aNotice, createClinicWithDose, deliveriesOf } from '../support/notices';
import { runOps } from '../support/runOps';
import { scratchFile } from '../support/scratchFile';
import { eventually, stored } from '../support/server';

function fileOf({ productId, ...fields }: NoticeDraft): string {
  return scratchFile('notice.json', JSON.stringify({ ...fields, product: productId }));
}

test('the operator sees the expanded lots and the matches first', async () => {
  const stem = `${aLot()}Y`;
  const visit = await createClinicWithDose({ lot: `${stem}09` });
  await createRecord(visit, { lot: `${stem}10` });
  const draft = aNotice([`${stem}08`, `${stem}09`, `${stem}10`]);
  await eventually(async () => expect((await usageOf(draft))[0]?.lots).toHaveLength(2));

  const { stdout } = runOps(['notice', 'issue', fileOf(aNotice([`${stem}08〜${stem}10`]))]);

  expect(stdout).toContain(`3 lots: ${draft.lots.join(', ')}`);
  expect(stdout).toContain('Matches 2 records at 1 clinic.');
});

test('a no issues nothing', async () => {
  const draft = aNotice([aLot()]);

  expect(runOps(['notice', 'issue', fileOf(draft)], 'n\n').status).toBe(1);
  expect(await stored(`notices/${noticeIdOf(draft)}`)).toBeNull();
});

test('a yes issues the notice', async () => {
  const { clinic, record } = await createClinicWithDose();
  const draft = aNotice([record.lot]);
  const id = noticeIdOf(draft);

  expect(runOps(['notice', 'issue', fileOf(draft)], 'y\n').stdout).toContain(`Issued ${id}`);
  expect(await deliveriesOf({ id })).toMatchObject([{ institutionId: clinic.id }]);
});

test('a withdrawn recall is listed as such', async () => {
  const { id } = await issueNotice(aNotice([aLot()]));

  expect(runOps(['notice', 'withdraw', id, '--yes']).status).toBe(0);
  expect(runOps(['notice', 'list']).stdout).toContain(`${id}: withdrawn recall`);
});

test("a withdrawn recall's file does not quietly bring it back", async () => {
  const draft = aNotice([aLot()]);
  const { id } = await issueNotice(draft);
  await withdrawNotice(id);

  expect(runOps(['notice', 'issue', fileOf(draft), '--yes']).stderr).toContain(
    'change its wording',
  );
  expect(await stored(`recalledLots/${id}`)).toBeNull();
});

test('withdrawing an unknown notice says where to find the ids', () => {
  const { status, stderr } = runOps(['notice', 'withdraw', 'no/such', '--yes']);
  expect(stderr).toContain('"notice list" shows the ids');
  expect(status).toBe(1);
});
