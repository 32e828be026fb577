import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { List } from "../../components/list/List";
import { LinkRow } from "../../components/section/LinkRow";
import { Section } from "../../components/section/Section";
import { Sheet } from "../../components/sheet/Sheet";
import { Caption } from "../../components/type/Caption";
import { dotted } from "../../locales/amounts";
import { RowItem } from "./RowItem";
import type { RowGroup } from "./useRowGroups";

type Props = { group: RowGroup };

const SHOWN = 3;

const indexesTo = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** A group's first rows, and the way to all of them. */
export const GroupSection = ({ group }: Props): ReactNode => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = dotted(t(`spreadsheets.groups.${group.name}`), String(group.size));
  const hint =
    group.name === "adding" ? null : (
      <Caption className="pt-2">{t(`spreadsheets.groupHints.${group.name}`)}</Caption>
    );
  return (
    <Section title={title}>
      {hint}
      {indexesTo(Math.min(SHOWN, group.size)).map((index) => (
        <RowItem key={index} group={group} index={index} />
      ))}
      {group.size > SHOWN && (
        <LinkRow label={t("spreadsheets.showAll", { size: group.size })} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <List
            rows={indexesTo(group.size)}
            keyOf={String}
            header={hint}
            row={(index) => <RowItem focusable group={group} index={index} />}
          />
        </Sheet>
      )}
    </Section>
  );
};
