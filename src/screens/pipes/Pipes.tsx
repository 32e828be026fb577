import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { IconButton } from "../../components/button/IconButton";
import { FullNotice } from "../../components/notice/Notice";
import { Pending } from "../../components/notice/Pending";
import { PipeEmblem } from "../../components/pipe-picture/PipeEmblem";
import { LimitCounter } from "../../components/screen/LimitCounter";
import { Screen } from "../../components/screen/Screen";
import { usePipes } from "../../hooks/pipes";
import { useStartAdding } from "../../hooks/subscription";
import type { Navigation } from "../../types/routes";
import { Rack } from "./Rack";

export const Pipes = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const pipes = usePipes();
  const startAdding = useStartAdding();
  const [query, setQuery] = useState<string | null>(null);
  const add = (): void => startAdding({ name: "PipeEditor", params: {} });

  return (
    <Screen
      kind="tab"
      title={t("pipes.title")}
      aside={<LimitCounter held={pipes.data?.length} />}
      search={pipes.data?.length ? { label: t("pipes.search"), query, onChange: setQuery } : undefined}
      tools={<IconButton icon="add" tone="accent" label={t("pipes.add")} onPress={add} />}
    >
      {!pipes.data ? (
        <Pending reading={pipes} />
      ) : pipes.data.length > 0 ? (
        <Rack pipes={pipes.data} query={query} />
      ) : (
        <FullNotice
          picture={<PipeEmblem shape={null} />}
          title={t("pipes.emptyTitle")}
          message={t("pipes.emptyMessage")}
        >
          <Button kind="primary" label={t("pipes.addFirst")} onPress={add} />
          <Button label={t("pipes.restore")} onPress={() => navigation.navigate("Backup")} />
          <Button label={t("pipes.import")} onPress={() => navigation.navigate("Spreadsheets")} />
        </FullNotice>
      )}
    </Screen>
  );
};
