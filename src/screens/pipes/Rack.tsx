import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useMemo, type ReactNode } from "react";
import { idOf, List } from "../../components/list/List";
import { NoMatches } from "../../components/notice/NoMatches";
import { PipeItem, pipeTexts } from "../../components/pipe-item/PipeItem";
import { useSearch } from "../../hooks/search";
import type { PipeRow } from "../../services/pipe-views";
import type { Navigation } from "../../types/routes";
import { UpNext } from "./UpNext";

type Props = { pipes: PipeRow[]; query: string | null };

export const Rack = memo(({ pipes, query }: Props): ReactNode => {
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
});
