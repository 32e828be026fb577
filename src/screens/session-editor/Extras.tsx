import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/fields/TextField";
import { Icon } from "../../components/icon/Icon";
import { Tap } from "../../components/tap/Tap";
import { Type } from "../../components/type/Type";
import type { SavingForm } from "../../hooks/form";
import type { SessionInput, SessionValues } from "../../validation/session-form";

type Props = { form: SavingForm<SessionValues, SessionInput> };

/** Duration, puffs and notes, folded away until they are wanted or hold something. */
export const Extras = ({ form: { control, getValues } }: Props): ReactNode => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(() => getValues(["duration", "puffs", "notes"]).some(Boolean));
  return open ? (
    <>
      <TextField
        control={control}
        name="duration"
        kind="decimal"
        label={t("sessions.duration")}
        unit={t("units.min")}
      />
      <TextField control={control} name="puffs" kind="whole" label={t("sessions.puffs")} />
      <TextField control={control} name="notes" kind="notes" label={t("common.notes")} />
    </>
  ) : (
    <Tap
      label={t("sessions.extras")}
      aria-expanded={false}
      onPress={() => setOpen(true)}
      className="flex-row items-center justify-between gap-2 border-b-2 border-line"
    >
      <Type size="small" strong className="uppercase">
        {t("sessions.extras")}
      </Type>
      <Icon name="down" size={16} />
    </Tap>
  );
};
