import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { History } from "../../components/history/History";
import { PendingScreen } from "../../components/notice/Pending";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/type/Caption";
import { usePipeDetails } from "../../hooks/pipes";
import { useHistory } from "../../hooks/sessions";
import type { ScreenProps } from "../../types/routes";
import { PipeOverview } from "./PipeOverview";

export const PipeDetail = ({ route, navigation }: ScreenProps<"PipeDetail">): ReactNode => {
  const { t } = useTranslation();
  const { id } = route.params;
  const details = usePipeDetails(id);
  const history = useHistory({ pipeId: id });
  if (!details.data) return <PendingScreen title={t("sessions.pipe")} reading={details} />;

  const actions = (
    <>
      <Button label={t("common.edit")} onPress={() => navigation.navigate("PipeEditor", { id })} />
      <Button
        kind="primary"
        label={t("sessions.log")}
        onPress={() => navigation.navigate("SessionEditor", { pipeId: id })}
      />
    </>
  );
  return (
    <Screen title={details.data.name} actions={actions}>
      <History
        history={history}
        header={<PipeOverview pipe={details.data} />}
        empty={<Caption className="py-3">{t("pipes.noHistory")}</Caption>}
      />
    </Screen>
  );
};
