import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choices } from "../../components/choices/Choices";
import { Field } from "../../components/fields/Field";
import { HealthNotice } from "../../components/health-notice/HealthNotice";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { LinkRow } from "../../components/section/LinkRow";
import { Section } from "../../components/section/Section";
import { Toggle } from "../../components/toggle/Toggle";
import { useFeedback } from "../../hooks/feedback";
import { useAmounts } from "../../hooks/format";
import { useSettings, useUpdateSettings } from "../../hooks/settings";
import { WEIGHT_UNITS } from "../../rules/weight";
import type { ScreenProps } from "../../types/routes";
import { AlertsSwitch } from "./AlertsSwitch";
import { SubscriptionSection } from "./SubscriptionSection";

export const Settings = ({ navigation }: ScreenProps<"Settings">): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { attempt } = useFeedback();
  const editDefaults = (): void => navigation.navigate("DefaultsEditor");

  return (
    <Screen title={t("settings.title")}>
      <Body>
        <View>
          <Field label={t("settings.unit")}>
            <Choices
              label={t("settings.unit")}
              options={WEIGHT_UNITS.map((value) => ({ value, label: t(`settings.unitNames.${value}`) }))}
              value={settings.unit}
              onChange={(unit) => attempt(() => updateSettings({ unit }))}
            />
          </Field>
          <LinkRow
            label={t("settings.defaultRestHours")}
            value={`${amounts.number(settings.defaultRestHours, 2)} ${t("units.h")}`}
            onPress={editDefaults}
          />
          <LinkRow
            label={t("settings.bowlSize")}
            value={amounts.weight(settings.bowlSize)}
            onPress={editDefaults}
          />
        </View>
        <AlertsSwitch />
        <Section title={t("settings.data")}>
          <LinkRow label={t("backup.title")} onPress={() => navigation.navigate("Backup")} />
          <LinkRow label={t("spreadsheets.title")} onPress={() => navigation.navigate("Spreadsheets")} />
        </Section>
        <SubscriptionSection />
        <Section title={t("settings.privacy")} />
        <Toggle
          label={t("settings.analytics")}
          hint={t("settings.analyticsHint")}
          value={settings.analyticsOn}
          onChange={(analyticsOn) => attempt(() => updateSettings({ analyticsOn }))}
        />
        <HealthNotice />
      </Body>
    </Screen>
  );
};
