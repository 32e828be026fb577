import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../components/icon/Icon";
import { Tap } from "../components/tap/Tap";
import { Type } from "../components/type/Type";
import { useElapsedSeconds, useTimer } from "../hooks/timer";
import { dotted } from "../locales/amounts";
import { stopwatchText } from "../locales/durations";
import { timerState } from "../rules/timer";

type Props = { onPress: () => void };

/** Shows above the tabs for as long as there is a timer. */
export const TimerStrip = ({ onPress }: Props): ReactNode => {
  const { t } = useTranslation();
  const timer = useTimer();
  const seconds = useElapsedSeconds(timer);
  const state = timerState(timer);
  return (
    state !== "idle" && (
      <Tap onPress={onPress} className="flex-row items-center gap-2 border-t-2 border-accent bg-panel px-4">
        <Icon name="timer" tone="accent" />
        <Type size="fixed" className="grow">
          {dotted(t("timer.title"), t(`timer.states.${state}`))}
        </Type>
        <Type size="longTitle" strong tone="accent" className="shrink-0">
          {stopwatchText(seconds)}
        </Type>
      </Tap>
    )
  );
};
