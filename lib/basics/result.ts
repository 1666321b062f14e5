export type Success<T> = { ok: true; value: T };
/** `reason` is written for the user to read. */
export type Failure<Reason = string> = { ok: false; reason: Reason };
export type Result<T = void, Reason = string> = Success<T> | Failure<Reason>;

export const done: Success<void> = { ok: true, value: undefined };

export function success<T>(value: T): Success<T> {
  return { ok: true, value };
}

export function failure<Reason = string>(reason: Reason): Failure<Reason> {
  return { ok: false, reason };
}
