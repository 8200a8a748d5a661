import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRecord } from '../../dev/fixtures/visit';
import { issueNotice, noticeIdOf, type NoticeDraft } from '../../functions/src/notices/issueNotice';
import { usageOf } from '../../functions/src/notices/lotUsage';
import { aLot, aNotice, createClinicWithDose, deliveriesOf } from '../support/notices';
import { eventually, stored } from '../support/server';

const folder = mkdtempSync(path.join(tmpdir(), 'notice-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf({ productId, ...fields }: NoticeDraft): string {
  const file = path.join(folder, 'notice.json');
  writeFileSync(file, JSON.stringify({ ...fields, product: productId }));
  return file;
}

function runNotice(args: string[], input = '') {
  const command = ['--import', 'tsx', 'functions/src/ops/main.ts', 'notice', ...args];
  return spawnSync(process.execPath, command, { input, encoding: 'utf8' });
}

test('the operator sees the expanded lots and the matches, and only a yes issues', async () => {
  const stem = `${aLot()}Y`;
  const visit = await createClinicWithDose({ lot: `${stem}09` });
  await createRecord(visit, { lot: `${stem}10` });
  const draft = aNotice([`${stem}08`, `${stem}09`, `${stem}10`]);
  await eventually(async () => expect((await usageOf(draft))[0]?.lots).toHaveLength(2));
  const file = fileOf(aNotice([`${stem}08〜${stem}10`]));
  const id = noticeIdOf(draft);

  const declined = runNotice(['issue', file], 'n\n');
  expect(declined.stdout).toContain(`3 lots: ${draft.lots.join(', ')}`);
  expect(declined.stdout).toContain('Matches 2 records at 1 clinic.');
  expect(declined.status).toBe(1);
  expect(await stored(`notices/${id}`)).toBeNull();

  expect(runNotice(['issue', file], 'y\n').stdout).toContain(`Issued ${id}`);
  expect(await deliveriesOf({ id })).toMatchObject([{ institutionId: visit.clinic.id }]);
});

test('a withdrawn recall is listed as such, and its file does not quietly bring it back', async () => {
  const draft = aNotice([aLot()]);
  const { id } = await issueNotice(draft);

  expect(runNotice(['withdraw', id, '--yes']).status).toBe(0);
  expect(runNotice(['list']).stdout).toContain(`${id}: withdrawn recall`);
  expect(runNotice(['issue', fileOf(draft), '--yes']).stderr).toContain('change its wording');
  expect(await stored(`recalledLots/${id}`)).toBeNull();
});

test('withdrawing an unknown notice says where to find the ids', () => {
  const { status, stderr } = runNotice(['withdraw', 'no/such', '--yes']);
  expect(stderr).toContain('"notice list" shows the ids');
  expect(status).toBe(1);
});
