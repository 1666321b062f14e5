/** Text as it is stored: NFC, trimmed, inner spaces collapsed. */
export function tidyText(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Text as it is compared. Accents stay, since "phở" and "phố" are different words. */
export function foldText(text: string): string {
  return tidyText(text).toLowerCase();
}

/** Length in code points, so that an emoji counts once. */
export function lengthOf(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;
}

export function groupDigits(digits: string, mark: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, mark);
}

/** "1 record", "2,000 records". */
export function counted(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${groupDigits(String(count), ',')} ${count === 1 ? noun : plural}`;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
