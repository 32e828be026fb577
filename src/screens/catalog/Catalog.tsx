import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { SearchBox } from "../../components/fields/SearchBox";
import { idOf, List } from "../../components/list/List";
import { Notice } from "../../components/notice/Notice";
import { Screen } from "../../components/screen/Screen";
import { Tap } from "../../components/tap/Tap";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useCatalog } from "../../hooks/catalog";
import { useAmounts } from "../../hooks/format";
import { useStartAdding } from "../../hooks/subscription";
import { dotted } from "../../locales/amounts";
import type { CatalogFilter } from "../../services/catalog";
import type { ScreenProps } from "../../types/routes";
import { CatalogFilters } from "./CatalogFilters";

export const Catalog = ({ route: { params }, navigation }: ScreenProps<"Catalog">): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const startAdding = useStartAdding();
  const [filter, setFilter] = useState<CatalogFilter>({ query: "" });
  const entries = useCatalog(filter);

  return (
    <Screen title={t("catalog.title")}>
      <SearchBox
        label={t("catalog.search")}
        value={filter.query}
        onChange={(query) => setFilter({ ...filter, query })}
      />
      <List
        rows={entries}
        keyOf={idOf}
        subject={filter}
        header={
          <View className="gap-3">
            <CatalogFilters filter={filter} onChange={setFilter} />
            <Caption>{t("catalog.count", { count: entries.length })}</Caption>
          </View>
        }
        row={(entry) => (
          <Tap
            testID="blend"
            onPress={() => navigation.navigate("CatalogEntry", { ...params, entry })}
            className="border-b border-briar py-3"
          >
            <Type strong>{entry.blend}</Type>
            <Caption>
              {dotted(entry.manufacturer, entry.cut, amounts.level("strength", entry.strength))}
            </Caption>
          </Tap>
        )}
        empty={
          <Notice title={t("common.noMatches")} message={t("common.noMatchesHint")}>
            <Button label={t("tobacco.custom")} onPress={() => startAdding({ name: "CardEditor", params })} />
          </Notice>
        }
      />
    </Screen>
  );
};
