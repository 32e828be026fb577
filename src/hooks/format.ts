import { useMemo } from "react";
import { amountFormat, type AmountFormat } from "../locales/amounts";
import { dateFormat, type DateFormat } from "../locales/dates";
import type { DecimalMark } from "../rules/numbers";
import { useToday } from "./clock";
import { useDevice } from "./collection";
import { useSettings } from "./settings";

export const useDecimalMark = (): DecimalMark => useDevice().locale.decimalMark;

export const useAmounts = (): AmountFormat => {
  const mark = useDecimalMark();
  const { unit } = useSettings();
  return useMemo(() => amountFormat(mark, unit), [mark, unit]);
};

export const useDates = (): DateFormat => {
  const { locale, clock } = useDevice();
  const today = useToday();
  return useMemo(() => dateFormat(locale, clock.zone, today), [locale, clock, today]);
};
