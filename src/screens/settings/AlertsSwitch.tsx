import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PermissionNote } from "../../components/notice/PermissionNote";
import { Toggle } from "../../components/toggle/Toggle";
import { useFeedback } from "../../hooks/feedback";
import { useAlertsRefused, useSettings, useSwitchAlerts } from "../../hooks/settings";

export const AlertsSwitch = (): ReactNode => {
  const { t } = useTranslation();
  const { alertsOn } = useSettings();
  const { attempt } = useFeedback();
  const switchAlerts = useSwitchAlerts();
  const refused = useAlertsRefused();
  return (
    <>
      <Toggle
        label={t("settings.alerts")}
        hint={t("settings.alertsHint")}
        value={alertsOn && !refused.data}
        onChange={(on) => attempt(() => switchAlerts(on).then(() => refused.refetch()))}
      />
      {refused.data && <PermissionNote message={t("settings.alertsRefused")} />}
    </>
  );
};
