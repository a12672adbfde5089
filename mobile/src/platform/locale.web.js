/** In a browser, expo-localization never learns the clock, and numbers the weekdays otherwise. */
export function phoneHabits() {
  const locale = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale);
  const { timeZone, hour12 } = Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  const { firstDay = 1 } = locale.getWeekInfo?.() ?? locale.weekInfo ?? {};
  return { timeZone: timeZone ?? '', clockHours: hour12 ? 12 : 24, weekStartsOn: firstDay % 7 };
}
