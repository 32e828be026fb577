import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Figure } from "../../components/figure/Figure";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Tap } from "../../components/tap/Tap";
import { Type } from "../../components/type/Type";
import { useFeedback } from "../../hooks/feedback";
import { usePipe } from "../../hooks/pipes";
import {
  useClearTimer,
  useCountPuff,
  useElapsedSeconds,
  useStartTimer,
  useStopTimer,
  useTimer,
} from "../../hooks/timer";
import { stopwatchText } from "../../locales/durations";
import { timerState, type Timer } from "../../rules/timer";
import type { ScreenProps } from "../../types/routes";
import { ReminderSettings } from "./ReminderSettings";

const Elapsed = ({ timer }: { timer: Timer }): ReactNode => {
  const { t } = useTranslation();
  return (
    <Figure
      value={stopwatchText(useElapsedSeconds(timer))}
      caption={t(`timer.states.${timerState(timer)}`)}
    />
  );
};

export const PuffTimer = ({ route, navigation }: ScreenProps<"PuffTimer">): ReactNode => {
  const { t } = useTranslation();
  const { ask, attempt } = useFeedback();
  const timer = useTimer();
  const start = useStartTimer();
  const stop = useStopTimer();
  const countPuff = useCountPuff();
  const clear = useClearTimer();
  const state = timerState(timer);
  const pipeId = state === "idle" ? (route.params.pipeId ?? null) : timer.pipeId;
  const pipe = usePipe(pipeId).data;

  const run = (): void => attempt(() => start(pipeId));
  const finish = (): void => {
    stop();
    navigation.replace("SessionEditor", { fromTimer: true });
  };
  const discard = async (): Promise<void> => {
    const choices = [{ label: t("common.leave.discard"), answer: true, kind: "destructive" as const }];
    if (await ask({ title: t("timer.discardTitle"), message: t("timer.discardMessage"), choices })) clear();
  };

  const actions =
    state === "idle" ? (
      <Button kind="primary" label={t("timer.start")} onPress={run} />
    ) : (
      <>
        {state === "running" ? (
          <Button label={t("timer.stop")} onPress={() => attempt(stop)} />
        ) : (
          <Button label={t("timer.resume")} onPress={run} />
        )}
        <Button kind="primary" label={t("timer.finish")} onPress={() => attempt(finish)} />
      </>
    );
  return (
    <Screen title={t("timer.title")} actions={actions}>
      <Body>
        {pipe && <Type>{pipe.name}</Type>}
        <View className="flex-row flex-wrap gap-x-10 gap-y-2">
          <Elapsed timer={timer} />
          <Figure value={String(timer.puffs)} caption={t("timer.puffs", { count: timer.puffs })} />
        </View>
        <Tap
          label={t("timer.puff")}
          disabled={state !== "running"}
          onPress={() => attempt(countPuff)}
          className="items-center border-2 border-accent py-12"
        >
          <Type size="large" strong tone="accent" className="uppercase">
            {t("timer.puff")}
          </Type>
        </Tap>
        <ReminderSettings />
        {state !== "idle" && (
          <Button kind="destructive" label={t("timer.discard")} onPress={() => attempt(discard)} />
        )}
      </Body>
    </Screen>
  );
};
