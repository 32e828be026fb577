import { useState, type ReactNode } from "react";
import type { PickedSheet } from "../../services/spreadsheets/preview";
import { layoutAs, suggestLayout, type Layout } from "../../spreadsheets/table";
import { ImportPreview } from "./ImportPreview";
import { ImportResult, type Outcome } from "./ImportResult";
import { Overview } from "./Overview";
import { WhichTable } from "./WhichTable";

type Step = null | { sheet: PickedSheet; layout: Layout | null } | { outcome: Outcome };

export const Spreadsheets = (): ReactNode => {
  const [step, setStep] = useState<Step>(null);
  const startOver = (): void => setStep(null);

  if (step === null) return <Overview onPick={(sheet) => setStep({ sheet, layout: suggestLayout(sheet) })} />;
  if ("outcome" in step) return <ImportResult {...step.outcome} onAnother={startOver} />;

  const { sheet, layout } = step;
  const change = (next: Layout): void => setStep({ sheet, layout: next });
  return layout === null ? (
    <WhichTable sheet={sheet} onPick={(table) => change(layoutAs(sheet, table))} onClose={startOver} />
  ) : (
    <ImportPreview
      sheet={sheet}
      layout={layout}
      onChange={change}
      onClose={startOver}
      onDone={(outcome) => setStep({ outcome })}
    />
  );
};
