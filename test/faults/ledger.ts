// The model: what the user has been told is saved, kept apart from the diary's own rules.
import { allRecords } from '@/lib/diary/records';

/** A purchase is known by its name, or by its id where it shares a name or has none. A plan is one purchase. */
export const keyOf = ({ id, name }) => (name?.startsWith('#') ? name : id);

/** A diary as a ledger: plain facts by key, which an action can set or take out. */
export function ledgerOf(diary) {
  const ledger = {};
  for (const record of allRecords(diary)) {
    // Made by the app as the clock moves. The first instance is the user's, and has the memo.
    if (record.kind === 'recurringInstance' && !record.memo) continue;
    const key = keyOf(record);
    ledger[`${key} amount`] = (ledger[`${key} amount`] ?? 0) + record.amount;
    if (record.photoId) ledger[`${key} photo`] = true;
    if (record.kind !== 'instalment') ledger[`${key} date`] = record.occurredAt;
    if (record.rating !== 'none') ledger[`${key} rating`] = record.rating;
  }
  for (const tag of diary.tags) ledger[`${tag.id} tag`] = tag.hidden ? 'hidden' : 'shown';
  for (const item of diary.recurring) ledger[`item ${item.name}`] = item.active;
  for (const pack of diary.stickerPacks)
    ledger[`pack ${pack.name}`] = diary.stickers.filter(({ packId }) => packId === pack.id).length;
  for (const { means, amount } of diary.balances) ledger[`balance ${means}`] = amount;
  return ledger;
}

/** A fact set to undefined is taken out. */
export function amended(ledger, facts) {
  return Object.fromEntries(Object.entries({ ...ledger, ...facts }).filter(([, fact]) => fact !== undefined));
}

/** The facts that take out all that is known of a purchase. */
export function forgetting(key) {
  return Object.fromEntries(
    ['amount', 'photo', 'date', 'rating'].map((fact) => [`${key} ${fact}`, undefined]),
  );
}
