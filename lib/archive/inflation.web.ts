/** A browser has a DecompressionStream of its own. */
export function provideInflation(): void {}
