import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../components/section/Fact";
import { Section } from "../../components/section/Section";
import { RECORD_KINDS, totalOf, type Counts } from "../../validation/backup-records";
import { useFigures } from "./useFigures";

type Props = { title: string; counts: Counts };

/** A line for each kind of record that there is. With no records there is no section. */
export const RecordCounts = ({ title, counts }: Props): ReactNode => {
  const { t } = useTranslation();
  const { number } = useFigures();
  return (
    totalOf(counts) > 0 && (
      <Section title={title}>
        {RECORD_KINDS.map((kind) => (
          <Fact
            key={kind}
            label={t(`backup.kinds.${kind}`)}
            value={counts[kind] > 0 && number(counts[kind])}
          />
        ))}
      </Section>
    )
  );
};
