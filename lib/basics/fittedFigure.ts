import { showDecimal, showFigure, toMajor, type Money, type Separators } from './money';

// In ems, of the widest system font.
const DIGIT_WIDTH = 0.62;
const MARK_WIDTH = 0.3;

const UNITS = [
  { size: 1e12, letter: 'T' },
  { size: 1e9, letter: 'B' },
  { size: 1e6, letter: 'M' },
  { size: 1e3, letter: 'K' },
];

/** The figure in full if it fits in `ems`, and otherwise to three digits: "1.23M", "~464". */
export function fittedFigure(money: Money, separators: Separators, ems: number): string {
  const full = showFigure(money, separators);
  const digits = full.replace(/\D/g, '').length;
  if (digits * DIGIT_WIDTH + (full.length - digits) * MARK_WIDTH <= ems) return full;

  // Hermes ignores Intl's compact notation.
  const rounded = Number(Number(toMajor(money)).toPrecision(3));
  const unit = UNITS.find(({ size }) => rounded >= size);
  const figure = showDecimal(String(rounded / (unit?.size ?? 1)), separators);
  return unit ? figure + unit.letter : `~${figure}`;
}
