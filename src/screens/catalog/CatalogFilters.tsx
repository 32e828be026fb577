import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "../../components/button/ButtonRow";
import { FilterButton } from "../../components/button/FilterButton";
import type { Option } from "../../components/choices/Choices";
import { OptionSheet } from "../../components/sheet/OptionSheet";
import { useManufacturers } from "../../hooks/catalog";
import { useAmounts } from "../../hooks/format";
import { CUTS, LEVELS } from "../../rules/tobacco-kinds";
import type { CatalogFilter } from "../../services/catalog";

const FACETS = ["manufacturer", "cut", "strength"] as const;
type Facet = (typeof FACETS)[number];

type Props = { filter: CatalogFilter; onChange: (filter: CatalogFilter) => void };

export const CatalogFilters = ({ filter, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const [open, setOpen] = useState<Facet | null>(null);
  const values = { manufacturer: useManufacturers(), cut: CUTS, strength: LEVELS };
  const optionOf = (value: string | number): Option<string | number> => ({
    value,
    label: typeof value === "number" ? amounts.level("strength", value) : value,
  });

  return (
    <>
      <ButtonRow>
        {FACETS.map((facet) => (
          <FilterButton
            key={facet}
            label={t(`tobacco.${facet}`)}
            chosen={filter[facet] === undefined ? undefined : optionOf(filter[facet]).label}
            onPress={() => setOpen(facet)}
          />
        ))}
      </ButtonRow>
      {open && (
        <OptionSheet
          title={t(`tobacco.${open}`)}
          options={[{ value: undefined, label: t("catalog.any") }, ...values[open].map(optionOf)]}
          value={filter[open]}
          onPick={(value) => onChange({ ...filter, [open]: value })}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
};
