import { failure, type Failure } from './result';

/** What a disk throws when it has no room left. */
export class NoSpaceError extends Error {
  constructor() {
    super('Not enough space. Free some storage and try again.');
  }
}

/** Turns something thrown into words for the user. */
export function failureFrom(thrown: unknown, otherwise: string): Failure {
  return failure(thrown instanceof NoSpaceError ? thrown.message : otherwise);
}
