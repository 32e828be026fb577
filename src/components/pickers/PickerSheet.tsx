import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import type { Reading } from "../../hooks/queries";
import { useSearch } from "../../hooks/search";
import { Button } from "../button/Button";
import { SearchBox } from "../fields/SearchBox";
import { idOf, List } from "../list/List";
import { NoMatches } from "../notice/NoMatches";
import { Notice } from "../notice/Notice";
import { Pending } from "../notice/Pending";
import { Sheet } from "../sheet/Sheet";

export type PickerProps = {
  /** Other ways out, such as adding what is missing. Each closes the picker first. */
  extras: { label: string; onPress: () => void }[];
  onPick: (id: string) => void;
  onClose: () => void;
};

type Props<Row> = PickerProps & {
  words: { title: string; search: string; emptyTitle: string; emptyMessage: string };
  reading: Reading<Row[]>;
  texts: (row: Row) => (string | null)[];
  row: (row: Row, pick: (id: string) => void) => ReactElement;
};

const NONE: never[] = [];

export const PickerSheet = <Row extends { id: string }>({
  words,
  reading,
  texts,
  row,
  extras,
  onPick,
  onClose,
}: Props<Row>): ReactNode => {
  const [query, setQuery] = useState<string | null>(null);
  const rows = useSearch(reading.data ?? NONE, query, texts);
  const pick = useCallback(
    (id: string) => {
      onClose();
      onPick(id);
    },
    [onClose, onPick],
  );
  const actions = extras.map(({ label, onPress }) => (
    <Button
      key={label}
      label={label}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
  const empty = query ? <NoMatches /> : <Notice title={words.emptyTitle} message={words.emptyMessage} />;
  return (
    <Sheet title={words.title} actions={actions} onClose={onClose}>
      <SearchBox label={words.search} value={query ?? ""} onChange={setQuery} />
      {reading.data ? (
        <List rows={rows} keyOf={idOf} subject={query} row={(each) => row(each, pick)} empty={empty} />
      ) : (
        <Pending reading={reading} />
      )}
    </Sheet>
  );
};
