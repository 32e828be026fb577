import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { History } from "../../components/history/History";
import { NoMatches } from "../../components/notice/NoMatches";
import { FullNotice } from "../../components/notice/Notice";
import { Screen } from "../../components/screen/Screen";
import { useHasHistory, useHistory } from "../../hooks/sessions";
import type { Navigation } from "../../types/routes";
import { HistoryFilters, type Chosen } from "./HistoryFilters";

export const Sessions = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const [query, setQuery] = useState<string | null>(null);
  const [chosen, setChosen] = useState<Chosen>({});
  const history = useHistory({ ...chosen, query: query ?? "" });
  const empty = useHasHistory().data === false;

  return (
    <Screen
      kind="tab"
      title={t("sessions.title")}
      search={
        empty
          ? undefined
          : { label: t("sessions.search"), placeholder: t("sessions.search"), query, onChange: setQuery }
      }
      actions={
        (query === null || empty) && (
          <>
            <Button label={t("timer.short")} onPress={() => navigation.navigate("PuffTimer", {})} />
            <Button
              kind="primary"
              label={t("sessions.log")}
              onPress={() => navigation.navigate("SessionEditor", {})}
            />
          </>
        )
      }
    >
      {empty ? (
        <FullNotice icon="ledger" title={t("sessions.emptyTitle")} message={t("sessions.emptyMessage")} />
      ) : (
        <History
          history={history}
          subject={query}
          header={<HistoryFilters chosen={chosen} onChange={setChosen} />}
          empty={<NoMatches />}
        />
      )}
    </Screen>
  );
};
