import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Field } from "../../components/fields/Field";
import { Select } from "../../components/fields/Select";
import { Body } from "../../components/screen/Body";
import { LinkRow } from "../../components/section/LinkRow";
import { Sheet } from "../../components/sheet/Sheet";
import { useMinute } from "../../hooks/clock";
import { useDevice } from "../../hooks/collection";
import { useDates } from "../../hooks/format";
import { quickStarts, startOf } from "../../rules/session";
import { toInstant, toWallTime, zoneWhereLogged, type Instant, type LoggedStart } from "../../rules/time";
import type { SessionInput, SessionValues } from "../../validation/session-form";

/** `logged` is the start of the session being edited. `duration` is the one now in the form. */
type Props = {
  control: Control<SessionValues, unknown, SessionInput>;
  logged: LoggedStart | null;
  duration: number;
};

export const StartField = ({ control, logged, duration }: Props): ReactNode => {
  const { t } = useTranslation();
  const { clock, DateTimeInput } = useDevice();
  const dates = useDates();
  const now = useMinute();
  const { field, fieldState } = useController({ control, name: "startedAt" });
  const [open, setOpen] = useState(false);
  const zone = zoneWhereLogged(logged, clock.zone);
  const shown = toWallTime(startOf(field.value, duration, now), zone);

  const close = (): void => setOpen(false);
  const choose = (at: Instant | null): void => {
    field.onChange(at);
    close();
  };

  return (
    <>
      <Select
        label={t("sessions.start")}
        value={dates.dayAndTime(shown)}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t("sessions.start")}
          actions={<Button kind="primary" label={t("common.done")} onPress={close} />}
          onClose={close}
        >
          <Body>
            <Field label={t("sessions.exactStart")}>
              <DateTimeInput
                label={t("sessions.exactStart")}
                value={shown}
                latest={toWallTime(now, zone)}
                onChange={(wall) => field.onChange(toInstant(wall, zone))}
              />
            </Field>
            <View>
              <LinkRow label={t("sessions.quick.now")} onPress={() => choose(null)} />
              {quickStarts(now, zone).map(({ name, at }) => (
                <LinkRow
                  key={name}
                  label={t(`sessions.quick.${name}`)}
                  value={dates.time(toWallTime(at, zone))}
                  onPress={() => choose(at)}
                />
              ))}
            </View>
          </Body>
        </Sheet>
      )}
    </>
  );
};
