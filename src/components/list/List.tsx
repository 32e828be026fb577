import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { GUTTER } from "../../theme";

type Props<Row> = {
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  row: (row: Row, index: number) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  /** When this changes, as a search does, the list goes back to its top. */
  subject?: unknown;
  onEndReached?: () => void;
};

const CONTENT = { paddingHorizontal: GUTTER, paddingBottom: 72 };
// A row added at the top should come into view, not push the old first row's place along.
const STAY_AT_TOP = { disabled: true };

/** About a screenful, so that a list opens in one pass of layout. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

export const idOf = (row: { id: string }): string => row.id;

/** A list of any length, which mounts only the rows near the screen. */
export const List = <Row,>({
  rows,
  keyOf,
  row,
  header,
  footer,
  empty,
  subject,
  onEndReached,
}: Props<Row>): ReactNode => {
  const list = useRef<FlashListRef<Row>>(null);
  const shown = useRef(subject);
  useEffect(() => {
    if (shown.current !== subject && (shown.current || subject))
      list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = subject;
  }, [subject]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => row(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      drawDistance={250}
      overrideProps={FIRST_ROWS}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
};
