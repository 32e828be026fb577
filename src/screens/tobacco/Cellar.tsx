import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardItem, cardTexts } from "../../components/card-item/CardItem";
import { Choices } from "../../components/choices/Choices";
import { Icon } from "../../components/icon/Icon";
import { idOf, List } from "../../components/list/List";
import { NoMatches } from "../../components/notice/NoMatches";
import { Tap } from "../../components/tap/Tap";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useAmounts } from "../../hooks/format";
import { useSearch } from "../../hooks/search";
import {
  CELLAR_FILTERS,
  cellarTotals,
  shelve,
  type CellarFilter,
  type CellarOrder,
} from "../../rules/cellar";
import type { CardRow } from "../../services/card-views";
import type { Navigation } from "../../types/routes";

type Props = { cards: CardRow[]; query: string | null };

export const Cellar = memo(({ cards, query }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const [filter, setFilter] = useState<CellarFilter>("all");
  const [order, setOrder] = useState<CellarOrder>("name");
  const totals = useMemo(() => cellarTotals(cards), [cards]);
  const found = useSearch(cards, query, cardTexts);
  const rows = useMemo(() => shelve(found, filter, order), [found, filter, order]);
  const open = useCallback((id: string) => navigation.navigate("CardDetail", { id }), [navigation]);

  const filters = CELLAR_FILTERS.map((value) => ({
    value,
    label: `${t(`tobacco.filters.${value}`)} ${totals[value]}`,
  }));
  const sortedBy = t(`tobacco.sortedBy.${order}`);
  const header = (
    <View>
      <Choices label={t("tobacco.show")} options={filters} value={filter} onChange={setFilter} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Caption>{t("tobacco.total", { weight: amounts.weight(totals.weight) })}</Caption>
        <Tap
          label={t("tobacco.sortLabel", { order: sortedBy })}
          onPress={() => setOrder(order === "name" ? "daysLeft" : "name")}
          className="flex-row items-center gap-1"
        >
          <Icon name="sort" size={18} tone="accent" />
          <Type size="small" tone="accent">
            {sortedBy}
          </Type>
        </Tap>
      </View>
    </View>
  );
  return (
    <List
      rows={rows}
      keyOf={idOf}
      subject={query}
      row={(card) => <CardItem card={card} onPress={open} />}
      header={header}
      empty={<NoMatches />}
    />
  );
});
