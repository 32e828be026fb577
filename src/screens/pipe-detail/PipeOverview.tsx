import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { ButtonRow } from "../../components/button/ButtonRow";
import { Ranking } from "../../components/ranking/Ranking";
import { Fact } from "../../components/section/Fact";
import { Notes } from "../../components/section/Notes";
import { Section } from "../../components/section/Section";
import { useAmounts, useDates } from "../../hooks/format";
import { dotted } from "../../locales/amounts";
import { DIMENSIONS } from "../../rules/pipe-kinds";
import type { PipeDetails } from "../../services/pipe-views";
import type { Navigation } from "../../types/routes";
import { Gallery } from "./Gallery";
import { DryingButton, Readiness } from "./Readiness";

type Props = { pipe: PipeDetails };

/** Everything above the pipe's history. */
export const PipeOverview = ({ pipe }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const dates = useDates();
  return (
    <View className="gap-4">
      <Gallery pipe={pipe} />
      <Readiness pipe={pipe} />
      <ButtonRow>
        <DryingButton pipe={pipe} />
        <Button
          label={t("timer.title")}
          onPress={() => navigation.navigate("PuffTimer", { pipeId: pipe.id })}
        />
      </ButtonRow>
      <Section title={t("common.details")}>
        <Fact label={t("pipes.maker")} value={pipe.maker} />
        <Fact label={t("pipes.shape")} value={pipe.shape} />
        <Fact label={t("pipes.material")} value={pipe.material} />
        {DIMENSIONS.map(({ name, unit }) => (
          <Fact
            key={name}
            label={t(`pipes.${name}`)}
            value={pipe[name] !== null && `${amounts.number(pipe[name])} ${t(`units.${unit}`)}`}
          />
        ))}
        <Fact label={t("pipes.filter")} value={t(`pipes.filters.${pipe.filter}`)} />
        <Fact label={t("pipes.bowlSize")} value={pipe.bowlSize !== null && amounts.weight(pipe.bowlSize)} />
        <Fact label={t("pipes.rest")} value={amounts.hours(pipe.restHours)} />
        <Fact
          label={t("pipes.lastUsed")}
          value={
            pipe.lastSessionEnd === null
              ? t("pipes.never")
              : dates.dayAndTime(dates.here(pipe.lastSessionEnd))
          }
        />
      </Section>
      <Notes text={pipe.notes} />
      <Ranking
        title={t("pipes.mostSmoked")}
        subject="card"
        entries={pipe.topCards}
        by="sessions"
        beside="rating"
      />
      <Section title={dotted(t("pipes.history"), t("units.sessions", { count: pipe.sessionCount }))} />
    </View>
  );
};
