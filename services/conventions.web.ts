import type { DeviceConventions } from './conventions';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** In a browser, expo-localization reports neither the clock nor the first weekday. */
export function deviceConventions(): DeviceConventions {
  const { timeZone, hour12, locale } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const week = (new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.();
  return { zone: timeZone, twelveHour: hour12 === true, firstWeekday: week?.firstDay ?? 1 };
}
