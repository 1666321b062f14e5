import { getLocales } from 'expo-localization';
import type { Locale } from '@/lib/ports/device';

export function locale(): Locale {
  const { decimalSeparator, digitGroupingSeparator, currencyCode } = getLocales()[0];
  // Figures are always in Latin digits, which take one of these two marks.
  const decimal = decimalSeparator === ',' ? ',' : '.';
  const isUsable = /^[.,'’\s]$/.test(digitGroupingSeparator ?? '') && digitGroupingSeparator !== decimal;
  const usualGroup = decimal === ',' ? '.' : ',';
  return { decimal, group: isUsable ? digitGroupingSeparator! : usualGroup, currency: currencyCode };
}
