import { failure, success, type Result } from '@/lib/basics/result';
import { dayOfMonth, monthOf } from '@/lib/basics/time';
import type { Moment } from '../change';
import { withInstalment } from '../plans/instalments';
import { isMoved, paymentDate, startOf, type Plan } from '../plans/plan';
import { schedulePayments } from '../plans/schedule';
import { photoOf, replaceRecords } from '../records';
import type { Diary, DiaryRecord, Photo, Purchase } from '../shape';

/** `whole` is the entry as one record, and `old` is the record that had its id. */
type PlanEntry = { whole: Purchase; months?: number; old?: DiaryRecord; plan?: Plan };

/** Another Photo on the same files, with its own stickers in the same places. */
function copyOf(photo: Photo | undefined, moment: Moment): Photo | undefined {
  if (!photo) return undefined;
  const id = moment.makeId();
  const placements = photo.placements?.map((placed) => ({ ...placed, id: moment.makeId(), photoId: id }));
  return { ...photo, id, placements };
}

/** Saves an entry that is a plan or has been one. */
export function applyPlan(
  diary: Diary,
  { whole, months, old, plan }: PlanEntry,
  moment: Moment,
): Result<Diary> {
  const { record, photo } = whole;
  const schedule = schedulePayments({ ...record, months }, plan, String);
  // The form has passed this very check, so the day has turned since it was opened.
  if (!schedule.ok) return failure('Another payment is past by now. Close this and open it again.');

  const replaced = plan?.payments ?? (old ? [old] : []);
  const start = plan && !isMoved(plan, record.occurredAt) ? startOf(plan) : record.occurredAt;
  const instalment = {
    id: plan?.instalment.id ?? moment.makeId(),
    currency: record.currency,
    months: months ?? 0,
    startMonth: monthOf(start),
    dayOfMonth: dayOfMonth(start),
  };
  if (!months) {
    const single: Purchase = { record: { ...record, kind: 'normal', parentId: undefined }, photo };
    return success(withInstalment(replaceRecords(diary, replaced, [single]), instalment, []));
  }

  const isNewPhoto = JSON.stringify(photo) !== JSON.stringify(old && photoOf(diary, old));
  const purchases = schedule.value.map(
    ({ id, number, isPast, amount, splitShare, reimbursed, rating }): Purchase => {
      const standing = replaced.find((payment) => payment.id === id);
      const own = { id: id ?? moment.makeId(), amount, splitShare, reimbursed, rating };
      const payment: DiaryRecord = {
        ...record,
        ...own,
        kind: 'instalment',
        parentId: instalment.id,
        occurredAt: standing && isPast ? standing.occurredAt : paymentDate(start, number),
        createdAt: standing?.createdAt ?? record.updatedAt,
      };
      if (id === record.id) return { record: payment, photo };
      return {
        record: payment,
        photo: standing && !isNewPhoto ? photoOf(diary, standing) : copyOf(photo, moment),
      };
    },
  );
  return success(withInstalment(replaceRecords(diary, replaced, purchases), instalment, schedule.value));
}
