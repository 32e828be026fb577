import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { List } from "../../components/list/List";
import { Pending, PendingScreen } from "../../components/notice/Pending";
import { Screen } from "../../components/screen/Screen";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { useCardDetails, useLedger } from "../../hooks/cards";
import type { ScreenProps } from "../../types/routes";
import { CardOverview } from "./CardOverview";
import { LedgerItem } from "./LedgerItem";

export const CardDetail = ({ route, navigation }: ScreenProps<"CardDetail">): ReactNode => {
  const { t } = useTranslation();
  const { id } = route.params;
  const details = useCardDetails(id);
  const ledger = useLedger(id);
  if (!details.data) return <PendingScreen title={t("tobacco.title")} reading={details} />;

  const lines = ledger.data ?? [];
  const firstSettled = lines.findIndex((line) => line.balance === null);
  const actions = (
    <>
      <Button label={t("common.edit")} onPress={() => navigation.navigate("CardEditor", { id })} />
      <Button
        kind="primary"
        label={t("sessions.log")}
        onPress={() => navigation.navigate("SessionEditor", { cardId: id })}
      />
    </>
  );
  return (
    <Screen title={details.data.name} actions={actions}>
      <List
        rows={lines}
        keyOf={(line) => String(line.seq)}
        row={(line, index) => (
          <View>
            {index === firstSettled && (
              <View className="pt-4">
                <Section title={t("stock.settled")}>
                  <Caption className="py-2">{t("stock.settledHint")}</Caption>
                </Section>
              </View>
            )}
            <LedgerItem line={line} />
          </View>
        )}
        header={<CardOverview card={details.data} />}
        empty={<Pending reading={ledger} />}
        onEndReached={ledger.loadMore}
      />
    </Screen>
  );
};
