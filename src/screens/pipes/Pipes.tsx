import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { IconButton } from "../../components/button/IconButton";
import { idOf, List } from "../../components/list/List";
import { NoMatches } from "../../components/notice/NoMatches";
import { FullNotice } from "../../components/notice/Notice";
import { Pending } from "../../components/notice/Pending";
import { PipeItem, pipeTexts } from "../../components/pipe-item/PipeItem";
import { PipeEmblem } from "../../components/pipe-picture/PipeEmblem";
import { LimitCounter } from "../../components/screen/LimitCounter";
import { Screen } from "../../components/screen/Screen";
import { usePipes } from "../../hooks/pipes";
import { useSearch } from "../../hooks/search";
import { useStartAdding } from "../../hooks/subscription";
import type { PipeRow } from "../../services/pipe-views";
import type { Navigation } from "../../types/routes";
import { UpNext } from "./UpNext";

type RackProps = { pipes: PipeRow[]; query: string | null };

const Rack = ({ pipes, query }: RackProps): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const open = useCallback((id: string) => navigation.navigate("PipeDetail", { id }), [navigation]);
  const found = useSearch(pipes, query, pipeTexts);
  const head = query === null && pipes[0]?.inRotation ? pipes[0] : null;
  const rows = useMemo(() => (head ? found.slice(1) : found), [found, head]);
  return (
    <List
      rows={rows}
      keyOf={idOf}
      subject={query}
      row={(pipe) => <PipeItem pipe={pipe} onPress={open} />}
      header={head && <UpNext pipe={head} onOpen={open} />}
      empty={head ? null : <NoMatches />}
    />
  );
};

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
