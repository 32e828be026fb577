import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../components/section/Fact";
import { Section } from "../../components/section/Section";
import { useLatestEstimates } from "../../hooks/drying";
import { useDates } from "../../hooks/format";
import { dotted } from "../../locales/amounts";

type Props = { cardId: string | null };

export const EarlierEstimates = ({ cardId }: Props): ReactNode => {
  const { t } = useTranslation();
  const dates = useDates();
  const estimates = useLatestEstimates(cardId).data ?? [];
  return (
    estimates.length > 0 && (
      <Section title={t("drying.earlier")}>
        {estimates.map(({ id, createdAt, source, minutes }) => (
          <Fact
            key={id}
            label={dotted(dates.day(dates.here(createdAt)), t(`drying.sources.${source}`))}
            value={`${minutes} ${t("units.min")}`}
          />
        ))}
      </Section>
    )
  );
};
