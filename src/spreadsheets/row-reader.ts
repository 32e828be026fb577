import { t } from "../locales";
import type { DecimalMark } from "../rules/numbers";
import type { Instant, Zone } from "../rules/time";
import type { Settings } from "../validation/settings";
import type { Cell, Conventions } from "./conventions";
import type { Field, Target } from "./fields";
import type { Header } from "./headers";
import type { Row } from "./lines";
import { unescaped } from "./own-format";
import type { Ask } from "./questions";
import { shortened } from "./remarks";
import { isDash } from "./row-kinds";

/** What reading takes from the phone. */
export type Surroundings = { now: Instant; zone: Zone; mark: DecimalMark; settings: Settings };

export type TableContext = Surroundings & {
  headers: readonly Header[];
  targets: readonly Target[];
  conventions: Conventions;
  ask: Ask;
};

/** One row on its way to a record. It gathers what is wrong with its cells, so that all of it is said at once. */
export class RowReader {
  readonly faults: string[] = [];
  /** Whether a cell depends on a question that is not answered yet. */
  waits = false;
  readonly context: TableContext;
  private readonly row: Row;

  constructor(row: Row, context: TableContext) {
    this.row = row;
    this.context = context;
  }

  get line(): number {
    return this.row.line;
  }

  get isSound(): boolean {
    return this.faults.length === 0 && !this.waits;
  }

  hasColumn(field: Field): boolean {
    return this.context.targets.includes(field);
  }

  cellAt(column: number): Cell | null {
    const text = this.row.cells[column];
    const header = this.context.headers[column]?.text ?? "";
    return text ? { text: unescaped(text), line: this.line, column, header } : null;
  }

  cell(field: Field): Cell | null {
    return this.cellAt(this.context.targets.indexOf(field));
  }

  /** The cell of a field that is no free text, where a dash says that there is no value. */
  valueCell(field: Field): Cell | null {
    const cell = this.cell(field);
    return cell && !isDash(cell.text) ? cell : null;
  }

  refuse({ header, text }: Pick<Cell, "header" | "text">, cause: string): null {
    this.faults.push(t("spreadsheets.badCell", { header, cause, cell: shortened(text) }));
    return null;
  }

  lack(field: Field): null {
    const header = this.context.headers[this.context.targets.indexOf(field)]?.text;
    this.faults.push(
      t("spreadsheets.emptyCell", { header, field: t(`spreadsheets.targets.${field}`).toLowerCase() }),
    );
    return null;
  }

  wait(): null {
    this.waits = true;
    return null;
  }
}
