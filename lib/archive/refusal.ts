/** Why a backup is not read or written, in words for the user. */
export class Refusal extends Error {}

export function damaged(cause: string): Refusal {
  return new Refusal(`This backup is damaged: ${cause}.`);
}

/** Text from a file, cut to fit in a message. */
export function quoted(text: string): string {
  return `“${text.length > 64 ? `${text.slice(0, 63)}…` : text}”`;
}
