import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { IconButton } from "../../components/button/IconButton";
import { FullNotice } from "../../components/notice/Notice";
import { Pending } from "../../components/notice/Pending";
import { LimitCounter } from "../../components/screen/LimitCounter";
import { Screen } from "../../components/screen/Screen";
import { useCards } from "../../hooks/cards";
import { useFeedback } from "../../hooks/feedback";
import { useStartAdding } from "../../hooks/subscription";
import type { Navigation } from "../../types/routes";
import { Cellar } from "./Cellar";

export const Tobacco = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { ask } = useFeedback();
  const cards = useCards();
  const startAdding = useStartAdding();
  const [query, setQuery] = useState<string | null>(null);
  const stocked = Boolean(cards.data?.length);

  const ways = [
    { label: t("tobacco.fromCatalog"), answer: "Catalog", kind: "primary" },
    { label: t("tobacco.custom"), answer: "CardEditor", kind: "secondary" },
  ] as const;
  const askWhichWay = async (): Promise<void> => {
    const way = await ask({ title: t("tobacco.add"), choices: [...ways] });
    if (way) navigation.navigate(way, {});
  };

  return (
    <Screen
      kind="tab"
      title={t("tobacco.title")}
      aside={<LimitCounter held={cards.data?.length} />}
      search={stocked ? { label: t("tobacco.search"), query, onChange: setQuery } : undefined}
      tools={
        <IconButton
          icon="add"
          tone="accent"
          label={t("tobacco.add")}
          onPress={() => startAdding({ name: "CardEditor", params: {} }, askWhichWay)}
        />
      }
      actions={
        stocked &&
        query === null && (
          <>
            <Button label={t("catalog.title")} onPress={() => navigation.navigate("Catalog", {})} />
            <Button label={t("drying.title")} onPress={() => navigation.navigate("Drying", {})} />
          </>
        )
      }
    >
      {!cards.data ? (
        <Pending reading={cards} />
      ) : stocked ? (
        <Cellar cards={cards.data} query={query} />
      ) : (
        <FullNotice icon="tin" title={t("tobacco.emptyTitle")} message={t("tobacco.emptyMessage")}>
          {ways.map(({ label, answer, kind }) => (
            <Button key={answer} kind={kind} label={label} onPress={() => navigation.navigate(answer, {})} />
          ))}
        </FullNotice>
      )}
    </Screen>
  );
};
