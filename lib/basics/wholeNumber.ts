import { failure, success, type Result } from './result';

/** Reads a typed count or day. `subject` opens the error: "Day of month". */
export function readWholeNumber(subject: string, text: string, least: number, most: number): Result<number> {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= least && value <= most
    ? success(value)
    : failure(`${subject} must be a whole number from ${least} to ${most}`);
}
