/** Matches an accessible name that is these words, or goes on after them. */
export function startsWith(words) {
  return new RegExp(`^${words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[ ,])`);
}
