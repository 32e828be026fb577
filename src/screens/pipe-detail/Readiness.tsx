import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Figure } from "../../components/figure/Figure";
import { Meter } from "../../components/meter/Meter";
import { useClockValue } from "../../hooks/clock";
import { useFeedback } from "../../hooks/feedback";
import { useAmounts, useDates } from "../../hooks/format";
import { useMarkDrying } from "../../hooks/pipes";
import { dotted } from "../../locales/amounts";
import { sixties } from "../../locales/durations";
import { DRYING_HOURS, minutesUntilReady, pipeStatus, readyAt, restProgress } from "../../rules/rotation";
import type { PipeRecord } from "../../services/pipe-views";

type Props = { pipe: PipeRecord };

/** The countdown and when it ends. */
export const Readiness = ({ pipe }: Props): ReactNode => {
  const { t } = useTranslation();
  const dates = useDates();
  const status = useClockValue((now) => pipeStatus(pipe, now));
  const minutes = useClockValue((now) => minutesUntilReady(pipe, now));
  const retired = !pipe.inRotation && t("pipes.outOfRotation");

  if (status === "ready") return <Figure value={t("pipes.status.ready")} caption={dates.standing(pipe)} />;
  const ends = t("pipes.readyAt", { when: dates.midSentence(dates.here(readyAt(pipe))) });
  return (
    <View className="gap-2">
      <Figure value={sixties(minutes)} caption={dotted(retired, t(`pipes.status.${status}`), ends)} />
      {status === "resting" && (
        <Meter label={t("pipes.restProgress")} fraction={restProgress(pipe, minutes)} />
      )}
    </View>
  );
};

export const DryingButton = ({ pipe }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const { ask, attempt } = useFeedback();
  const markDrying = useMarkDrying();
  const drying = useClockValue((now) => pipeStatus(pipe, now) === "drying");

  const askHowLong = async (): Promise<void> => {
    const choices = DRYING_HOURS.map((answer) => ({ label: amounts.hours(answer), answer }));
    const hours = await ask({ title: t("pipes.markDrying"), message: t("pipes.markDryingHint"), choices });
    if (hours !== null) await markDrying(pipe.id, hours);
  };
  return drying ? (
    <Button label={t("pipes.dryNow")} onPress={() => attempt(() => markDrying(pipe.id, 0))} />
  ) : (
    <Button label={t("pipes.markDrying")} onPress={() => attempt(askHowLong)} />
  );
};
