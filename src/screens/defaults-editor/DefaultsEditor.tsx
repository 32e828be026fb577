import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/fields/TextField";
import { WeightField } from "../../components/fields/WeightField";
import { EditorScreen } from "../../components/screen/EditorScreen";
import { useEditor } from "../../hooks/editor";
import { useDecimalMark } from "../../hooks/format";
import { useSettings, useUpdateSettings } from "../../hooks/settings";
import { defaultsForm, defaultsValues } from "../../validation/defaults-form";

export const DefaultsEditor = (): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const updateSettings = useUpdateSettings();
  const form = useEditor({
    schema: defaultsForm(mark),
    values: defaultsValues(useSettings(), mark),
    save: async (defaults, finish) => {
      updateSettings(defaults);
      finish();
    },
  });
  return (
    <EditorScreen title={t("settings.defaults")} form={form}>
      <TextField
        control={form.control}
        name="defaultRestHours"
        kind="decimal"
        label={t("settings.defaultRestHours")}
        unit={t("units.h")}
        hint={t("settings.defaultRestHint")}
      />
      <WeightField
        control={form.control}
        name="bowlSize"
        label={t("settings.bowlSize")}
        hint={t("settings.bowlSizeHint")}
      />
    </EditorScreen>
  );
};
