import { getCalendars, getLocales } from "expo-localization";
import type { Locale } from "..";

export const systemLocale = (): Locale => {
  const [{ languageTag, decimalSeparator, temperatureUnit }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    tag: languageTag,
    decimalMark: decimalSeparator === "," ? "," : ".",
    // Expo counts Sunday as 1.
    firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
    uses24Hours:
      uses24hourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: "numeric" }).resolvedOptions().hour12,
    temperatureUnit: temperatureUnit ?? "celsius",
  };
};
