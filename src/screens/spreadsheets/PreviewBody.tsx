import { memo, type ReactNode } from "react";
import { Body } from "../../components/screen/Body";
import type { PickedSheet, Preview } from "../../services/spreadsheets/preview";
import { layoutAs, type Layout } from "../../spreadsheets/table";
import { Columns } from "./Columns";
import { GroupSection } from "./GroupSection";
import { QuestionItem } from "./QuestionItem";
import { Summary } from "./Summary";
import { TableChoice } from "./TableChoice";
import { useRowGroups } from "./useRowGroups";

type Props = { sheet: PickedSheet; layout: Layout; preview: Preview; onChange: (layout: Layout) => void };

export const PreviewBody = memo(({ sheet, layout, preview, onChange }: Props): ReactNode => {
  const groups = useRowGroups(sheet, preview);
  return (
    <Body>
      <TableChoice
        fileName={sheet.name}
        value={layout.table}
        onChange={(table) => onChange(layoutAs(sheet, table))}
      />
      {preview.questions.map((question) => (
        <QuestionItem
          key={question.id}
          question={question}
          answer={layout.answers[question.id]}
          onAnswer={(answer) =>
            onChange({ ...layout, answers: { ...layout.answers, [question.id]: answer } })
          }
        />
      ))}
      <Summary preview={preview} />
      {groups.map((group) => (
        <GroupSection key={group.name} group={group} />
      ))}
      <Columns sheet={sheet} layout={layout} onChange={(targets) => onChange({ ...layout, targets })} />
    </Body>
  );
});
