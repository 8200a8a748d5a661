import type { Command } from 'commander';
import type { Notice } from '../../../../src/domain/notice';
import { idSchema } from '../../../../src/domain/validation';
import { loadCatalog } from '../../catalog/loadCatalog';
import { read, readAll } from '../../documents';
import { db } from '../../firebase';
import { announce, followUpRecords, noticeIdOf } from '../../notices/issueNotice';
import { withdrawNotice } from '../../notices/withdrawNotice';
import { confirm, OpsError, requireProject } from '../terminal';
import {
  describeLots,
  describeMatches,
  describeReach,
  describeState,
  describeWording,
} from './describe';
import { readNoticeFile } from './noticeFile';

interface Options {
  yes?: boolean;
}

export function addNoticeCommands(program: Command): void {
  const notice = program.command('notice').description('recalls and other notices to clinics');
  notice
    .command('issue <file>')
    .description('show whom a notice file concerns, then issue it')
    .option('--yes', 'do not ask first')
    .action(issue);
  notice
    .command('withdraw <id>')
    .description('mark a notice withdrawn, and unblock its lots')
    .option('--yes', 'do not ask first')
    .action(withdraw);
  notice.command('list').description('list the notices, newest first').action(list);
}

async function issue(file: string, { yes }: Options): Promise<void> {
  requireProject();
  const { products } = await loadCatalog();
  const drafts = readNoticeFile(file, products);
  for (const [index, draft] of drafts.entries()) {
    const earlier = await findNotice(noticeIdOf(draft));
    if (earlier?.withdrawnAt) {
      throw new OpsError(
        `Notice ${earlier.id} was withdrawn. To issue it anew, change its wording.`,
      );
    }
    if (index === 0) console.log(describeWording(draft));
    console.log(`\n${describeLots(draft, products)}\n${await describeMatches(draft)}`);
    if (earlier)
      console.log(`Already issued as ${earlier.id}. Only what is missing will be added.`);
  }
  await confirm('\nIssue it?', yes);

  // Every product is blocked and announced before the slower work on any of them begins.
  const notices = await Promise.all(drafts.map(announce));
  console.log('\nListing the records for each clinic. If this is interrupted, run it again.');
  for (const notice of notices) {
    await followUpRecords(notice);
    console.log(`Issued ${notice.id} for ${notice.productId}. ${await describeReach(notice)}`);
  }
}

async function withdraw(id: string, { yes }: Options): Promise<void> {
  requireProject();
  const notice = await findNotice(id);
  if (!notice) throw new OpsError(`There is no notice "${id}". "notice list" shows the ids.`);
  const { products } = await loadCatalog();
  console.log(`${describeState(notice)}\n${describeLots(notice, products)}`);
  await confirm('Withdraw it?', yes);
  await withdrawNotice(id);
  console.log(`Withdrew ${id}.`);
}

async function list(): Promise<void> {
  requireProject();
  const { products } = await loadCatalog();
  const notices = readAll<Notice>(await db.collection('notices').orderBy('issuedAt', 'desc').get());
  if (notices.length === 0) console.log('No notice has been issued.');
  for (const notice of notices) {
    console.log(`\n${describeState(notice)}\n${describeLots(notice, products)}`);
    console.log(await describeReach(notice));
  }
}

async function findNotice(id: string): Promise<Notice | null> {
  return idSchema.isValidSync(id) ? read<Notice>(await db.doc(`notices/${id}`).get()) : null;
}
