import type { Result } from '@/lib/basics/result';
import type { Diary } from './shape';

/** A pure step from one diary to the next, or the reason why it cannot be taken. */
export type Change = (diary: Diary) => Result<Diary>;

/** The diary on both sides of a change that is on disk. */
export type Revision = { before: Diary; after: Diary };

/** The clock and the source of ids, which a pure change is handed. */
export type Moment = { now(): Date; makeId(): string };
