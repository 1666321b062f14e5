type WithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

// expo-localization gives null in a browser. Intl counts from Monday as 1 to Sunday as 7.
export function firstWeekday(): number {
  return ((new Intl.Locale(navigator.language) as WithWeek).getWeekInfo?.().firstDay ?? 1) % 7;
}
