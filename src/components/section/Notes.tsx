import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Type } from "../type/Type";
import { Section } from "./Section";

type Props = { text: string };

export const Notes = ({ text }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    text !== "" && (
      <Section title={t("common.notes")}>
        <Type selectable className="pt-3">
          {text}
        </Type>
      </Section>
    )
  );
};
