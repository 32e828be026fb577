import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { Choices } from "../../components/choices/Choices";
import { Field } from "../../components/fields/Field";
import { PipeEmblem } from "../../components/pipe-picture/PipeEmblem";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Type } from "../../components/type/Type";
import type { Plan } from "../../device";
import { useAnnouncement } from "../../hooks/announcement";
import { useFeedback } from "../../hooks/feedback";
import { useProducts, usePurchase, useRestorePurchase } from "../../hooks/subscription";
import { dotted } from "../../locales/amounts";
import { FREE_LIMIT } from "../../rules/limits";
import type { StoreOutcome } from "../../services/subscription";
import type { ScreenProps } from "../../types/routes";

export const Paywall = ({ route, navigation }: ScreenProps<"Paywall">): ReactNode => {
  const { t } = useTranslation();
  const { attempt, toast } = useFeedback();
  const { data: offer = "waiting", refetch } = useProducts();
  const purchase = usePurchase();
  const restorePurchase = useRestorePurchase();
  const [picked, setPicked] = useState<Plan | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | "waiting" | null>(null);

  const products = typeof offer === "string" ? [] : offer;
  const plan = picked ?? products[0]?.plan;
  const state = outcome ?? (typeof offer === "string" ? offer : plan ? null : "unavailable");
  const busy = state === "waiting";
  const status = state && (busy ? t("paywall.waiting") : t(`paywall.outcomes.${state}`));
  useAnnouncement(status);

  const askStore = (call: () => Promise<StoreOutcome>): void =>
    attempt(async () => {
      setOutcome("waiting");
      const answer = await call().finally(() => setOutcome(null));
      if (answer !== "active") return setOutcome(answer);
      toast({ message: t("paywall.outcomes.active") });
      const { next } = route.params;
      if (!navigation.isFocused()) return;
      if (next) navigation.replace(next.name, next.params);
      else navigation.goBack();
    });
  const retry = async (): Promise<void> => {
    setOutcome("waiting");
    await refetch();
    setOutcome(null);
  };

  const actions = (
    <>
      <Button label={t("common.close")} onPress={navigation.goBack} />
      {offer !== "unavailable" && (
        <Button label={t("paywall.restore")} disabled={busy} onPress={() => askStore(restorePurchase)} />
      )}
      {plan && (
        <Button
          kind="primary"
          label={t("paywall.buy")}
          disabled={busy}
          onPress={() => askStore(() => purchase(plan))}
        />
      )}
      {(offer === "unreachable" || offer === "refused") && (
        <Button kind="primary" label={t("common.retry")} disabled={busy} onPress={() => attempt(retry)} />
      )}
    </>
  );
  return (
    <Screen kind="editor" title={t("paywall.title")} actions={actions}>
      <Body>
        <PipeEmblem shape="calabash" />
        <Type size="large" strong>
          {t("paywall.headline")}
        </Type>
        <Type>{t("paywall.limits", { limit: FREE_LIMIT })}</Type>
        {plan && (
          <Field label={t("paywall.plan")} hint={t("paywall.renews")}>
            <Choices
              label={t("paywall.plan")}
              options={products.map((product) => ({
                value: product.plan,
                label: dotted(t(`paywall.plans.${product.plan}`), product.price),
              }))}
              value={plan}
              onChange={setPicked}
            />
          </Field>
        )}
        <Type tone="muted">{t("paywall.kept")}</Type>
      </Body>
      {state && (
        <Type
          role="status"
          size="small"
          tone={state === "unreachable" ? "warning" : "accent"}
          className="shrink-0 bg-panel px-4 py-3"
        >
          {status}
        </Type>
      )}
    </Screen>
  );
};
