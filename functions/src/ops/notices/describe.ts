import type { Query } from 'firebase-admin/firestore';
import type { Notice } from '../../../../src/domain/notice';
import { productById, type Product } from '../../../../src/domain/product';
import { db } from '../../firebase';
import type { NoticeDraft } from '../../notices/issueNotice';
import { usageOf } from '../../notices/lotUsage';

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function describeWording({ kind, title, body, action }: NoticeDraft): string {
  const effect = kind === 'recall' ? 'every clinic will block these lots' : 'blocks nothing';
  return `Kind: ${kind} (${effect})\nTitle: ${title}\nBody: ${body}\nAction: ${action}`;
}

export function describeLots({ productId, lots }: NoticeDraft, products: Product[]): string {
  const name = productById(products, productId)?.name ?? productId;
  const listed = `${counted(lots.length, 'lot')}: ${lots.join(', ')}`;
  return `Product: ${name}\n${lots.length === 0 ? 'EVERY LOT' : listed}`;
}

export async function describeMatches(draft: NoticeDraft): Promise<string> {
  const clinics = await usageOf(draft);
  const records = clinics.flatMap(({ lots }) => lots).reduce((sum, lot) => sum + lot.records, 0);
  return `Matches ${counted(records, 'record')} at ${counted(clinics.length, 'clinic')}.`;
}

export function describeState({ id, kind, title, issuedAt, withdrawnAt }: Notice): string {
  const state = withdrawnAt === null ? 'active' : 'withdrawn';
  return `${id}: ${state} ${kind}, issued ${new Date(issuedAt).toISOString()}\nTitle: ${title}`;
}

export async function describeReach({ id }: Notice): Promise<string> {
  const deliveries = db.collection('noticeDeliveries').where('noticeId', '==', id);
  const [clinics, unread, records] = await Promise.all([
    countOf(deliveries),
    countOf(deliveries.where('readAt', '==', null)),
    countOf(db.collection('recallFollowUps').where('noticeId', '==', id)),
  ]);
  return `Delivered to ${counted(clinics, 'clinic')} (${unread} unread) for ${counted(records, 'record')}.`;
}

async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
