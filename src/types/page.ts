/** Part of a long list. `next` asks for the part after it, and is missing on the last. */
export type Page<Row, Cursor> = { rows: Row[]; next: Cursor | undefined };
