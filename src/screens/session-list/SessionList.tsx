import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { History } from "../../components/history/History";
import { Notice } from "../../components/notice/Notice";
import { Screen } from "../../components/screen/Screen";
import { useHistory } from "../../hooks/sessions";
import type { ScreenProps } from "../../types/routes";

/** The sessions behind a figure: those of one bar, or of one card. */
export const SessionList = ({ route }: ScreenProps<"SessionList">): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen title={route.params.title}>
      <History
        history={useHistory(route.params.filter)}
        empty={<Notice icon="ledger" title={t("sessions.emptyTitle")} message={t("sessions.emptyMessage")} />}
      />
    </Screen>
  );
};
