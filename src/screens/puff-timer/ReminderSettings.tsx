import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "../../components/fields/Field";
import { Input } from "../../components/fields/Input";
import { Section } from "../../components/section/Section";
import { Toggle } from "../../components/toggle/Toggle";
import { useFeedback } from "../../hooks/feedback";
import { useDecimalMark } from "../../hooks/format";
import { useSettings, useUpdateSettings } from "../../hooks/settings";
import { MAX } from "../../rules/limits";
import { readNumber } from "../../validation/fields";
import type { Settings } from "../../validation/settings";

const INTERVAL = { min: 5, max: MAX.reminderSeconds, whole: true };

export const ReminderSettings = (): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const { reminderSeconds, soundOn, vibrationOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const { attempt } = useFeedback();
  const [{ text, error }, setTyped] = useState<{ text: string; error?: string }>({
    text: String(reminderSeconds),
  });

  const change = (changes: Partial<Settings>): void => attempt(() => updateSettings(changes));
  const type = (typed: string): void => {
    const reading = readNumber(typed, mark, INTERVAL);
    setTyped({ ...reading, text: typed });
    if ("value" in reading) change({ reminderSeconds: reading.value });
  };

  return (
    <>
      <Section title={t("timer.reminder")} />
      <Field label={t("timer.interval")} error={error}>
        <Input
          label={t("timer.interval")}
          unit={t("units.s")}
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={type}
          invalid={error !== undefined}
        />
      </Field>
      <Toggle label={t("timer.sound")} value={soundOn} onChange={(on) => change({ soundOn: on })} />
      <Toggle
        label={t("timer.vibration")}
        value={vibrationOn}
        onChange={(on) => change({ vibrationOn: on })}
      />
    </>
  );
};
