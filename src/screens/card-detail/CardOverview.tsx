import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/badge/Badge";
import { BlendFacts } from "../../components/blend-facts/BlendFacts";
import { Button } from "../../components/button/Button";
import { ButtonRow } from "../../components/button/ButtonRow";
import { Figure } from "../../components/figure/Figure";
import { Ranking } from "../../components/ranking/Ranking";
import { Fact } from "../../components/section/Fact";
import { LinkRow } from "../../components/section/LinkRow";
import { Notes } from "../../components/section/Notes";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useAmounts, useDates } from "../../hooks/format";
import { dotted } from "../../locales/amounts";
import { isLow } from "../../rules/stock";
import type { CardDetails } from "../../services/card-details";
import type { Navigation } from "../../types/routes";
import { StockChart } from "./StockChart";

type Props = { card: CardDetails };

/** Everything above the card's ledger. */
export const CardOverview = ({ card }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const dates = useDates();
  const { id: cardId, outlook } = card;
  return (
    <View className="gap-4">
      <View className="gap-2">
        <Figure
          tone={isLow(card) ? "warning" : "accent"}
          value={amounts.stock(card)}
          caption={dotted(card.stockMode === "package" && amounts.weight(card.stock))}
        />
        <View className="flex-row items-center justify-between gap-2">
          <Type>{amounts.forecast(card)}</Type>
          {isLow(card) && <Badge look="warning" text={t("tobacco.low")} />}
        </View>
        <Caption>{outlook?.early && t("tobacco.earlyHint")}</Caption>
      </View>
      <ButtonRow>
        {(["add", "set"] as const).map((action) => (
          <Button
            key={action}
            label={t(`stock.kinds.${action}`)}
            onPress={() => navigation.navigate("StockEditor", { cardId, action })}
          />
        ))}
      </ButtonRow>
      {outlook && (
        <Section title={t("tobacco.forecast")}>
          <Fact
            label={t("tobacco.runsOut")}
            value={outlook.runsOutAt !== null && dates.day(dates.here(outlook.runsOutAt))}
          />
          <Fact label={t("tobacco.dailyUse")} value={amounts.weight(outlook.dailyUse)} />
          <Fact label={t("tobacco.recentUse")} value={amounts.weight(card.usedInWindow)} />
        </Section>
      )}
      <StockChart points={card.curve} />
      <Ranking
        title={t("tobacco.bestPipes")}
        subject="pipe"
        entries={card.bestPipes}
        by="rating"
        beside="rating"
      />
      <Section title={t("common.details")}>
        <BlendFacts blend={card} />
        <Fact
          label={t("stock.packageSize")}
          value={card.packageSize !== null && amounts.weight(card.packageSize)}
        />
        <Fact label={t("stock.lowThreshold")} value={amounts.weight(card.lowThreshold)} />
        <LinkRow
          label={t("sessions.title")}
          value={String(card.sessionCount)}
          onPress={() => navigation.navigate("SessionList", { title: card.name, filter: { cardId } })}
        />
        <LinkRow label={t("drying.title")} onPress={() => navigation.navigate("Drying", { cardId })} />
      </Section>
      <Notes text={card.notes} />
      <Section title={t("stock.ledger")} />
    </View>
  );
};
