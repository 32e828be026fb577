import { useMemo } from "react";
import { amountFormat, type AmountFormat } from "../locales/amounts";
import { dateFormat, type DateFormat } from "../locales/dates";
import type { DecimalMark } from "../rules/numbers";
import { toWallTime, type Instant, type WallTime } from "../rules/time";
import { useToday } from "./clock";
import { useDevice } from "./collection";
import { useSettings } from "./settings";

export const useDecimalMark = (): DecimalMark => useDevice().locale.decimalMark;

export const useAmounts = (): AmountFormat => {
  const mark = useDecimalMark();
  const { unit } = useSettings();
  return useMemo(() => amountFormat(mark, unit), [mark, unit]);
};

/** `here` gives an instant's wall time in the phone's zone. */
export const useDates = (): DateFormat & { here: (at: Instant) => WallTime } => {
  const { locale, clock } = useDevice();
  const today = useToday();
  return useMemo(
    () => ({ ...dateFormat(locale, today), here: (at) => toWallTime(at, clock.zone) }),
    [locale, today, clock],
  );
};
