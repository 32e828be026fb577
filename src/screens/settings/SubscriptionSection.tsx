import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../components/section/Fact";
import { LinkRow } from "../../components/section/LinkRow";
import { Section } from "../../components/section/Section";
import { useFeedback } from "../../hooks/feedback";
import { useDates } from "../../hooks/format";
import { useEntitlement, useRestorePurchase } from "../../hooks/subscription";
import { dotted } from "../../locales/amounts";
import type { Navigation } from "../../types/routes";

export const SubscriptionSection = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dates = useDates();
  const { attempt, toast } = useFeedback();
  const restorePurchase = useRestorePurchase();
  const entitlement = useEntitlement().data;
  if (!entitlement) return null;

  const { active, plan, expiresAt } = entitlement;
  const lapsed = plan === "none" ? t("paywall.free") : t("paywall.expired");
  const restore = async (): Promise<void> => {
    toast({ message: t("paywall.waiting") });
    toast({ message: t(`paywall.outcomes.${await restorePurchase()}`) });
  };
  return (
    <Section title={t("paywall.title")}>
      <Fact
        label={t("paywall.status")}
        value={active ? dotted(t("paywall.active"), plan !== "none" && t(`paywall.plans.${plan}`)) : lapsed}
      />
      <Fact label={t("paywall.until")} value={expiresAt !== null && dates.date(dates.here(expiresAt))} />
      {!active && (
        <LinkRow label={t("paywall.seePlans")} onPress={() => navigation.navigate("Paywall", {})} />
      )}
      <LinkRow label={t("paywall.restorePurchase")} onPress={() => attempt(restore)} />
    </Section>
  );
};
