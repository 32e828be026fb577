import type { ReactElement, ReactNode } from "react";
import type { PagedReading } from "../../hooks/queries";
import { sameLocalDay } from "../../rules/time";
import type { HistoryRow } from "../../services/history";
import { idOf, List } from "../list/List";
import { Pending } from "../notice/Pending";
import { SessionItem } from "./SessionItem";

type Props = {
  history: PagedReading<HistoryRow>;
  header?: ReactElement | null;
  empty: ReactElement;
  subject?: unknown;
};

/** Sessions by day, newest first, loading as they scroll. */
export const History = ({ history, empty, ...list }: Props): ReactNode => {
  const rows = history.data ?? [];
  return (
    <List
      {...list}
      rows={rows}
      keyOf={idOf}
      row={(session, index) => (
        <SessionItem session={session} opensDay={!sameLocalDay(session, rows[index - 1])} />
      )}
      empty={history.data ? empty : <Pending reading={history} />}
      onEndReached={history.loadMore}
    />
  );
};
