import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { DateTimeInputProps } from "..";
import { Button } from "../../components/button/Button";
import { ButtonRow } from "../../components/button/ButtonRow";
import { useDevice } from "../../hooks/collection";
import { useDates } from "../../hooks/format";
import { COLORS } from "../../theme";

/** The platform's picker. It works in UTC, which shows a wall time as it is, whatever zone that belongs to. */
export const SystemDateTimeInput = ({ label, value, latest, onChange }: DateTimeInputProps): ReactNode => {
  const dates = useDates();
  const { locale } = useDevice();
  const picker = {
    value: new Date(value),
    maximumDate: new Date(latest),
    timeZoneName: "UTC",
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        themeVariant="dark"
        accentColor={COLORS.accent}
      />
    );
  }
  const firstDayOfWeek = locale.firstWeekday as AndroidNativeProps["firstDayOfWeek"];
  return (
    <ButtonRow>
      <Button
        label={dates.day(value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "date", firstDayOfWeek })}
      />
      <Button
        label={dates.time(value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "time", is24Hour: locale.uses24Hours })}
      />
    </ButtonRow>
  );
};
