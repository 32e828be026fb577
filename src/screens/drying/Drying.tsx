import { useEffect, useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "../../components/button/Button";
import { LevelField } from "../../components/fields/LevelField";
import { PickOrType } from "../../components/fields/PickOrType";
import { TextField } from "../../components/fields/TextField";
import { Figure } from "../../components/figure/Figure";
import { CardSelect } from "../../components/pickers/CardSelect";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Section } from "../../components/section/Section";
import { useAnnouncement } from "../../hooks/announcement";
import { useCard } from "../../hooks/cards";
import { useDevice } from "../../hooks/collection";
import { useEstimateDrying } from "../../hooks/drying";
import { useSavingForm } from "../../hooks/form";
import { useDecimalMark } from "../../hooks/format";
import { dotted } from "../../locales/amounts";
import type { Conditions } from "../../rules/drying";
import { CUTS } from "../../rules/tobacco-kinds";
import type { ScreenProps } from "../../types/routes";
import { conditionValues, dryingForm, dryingValues } from "../../validation/drying-form";
import { EarlierEstimates } from "./EarlierEstimates";
import { TemperatureField } from "./TemperatureField";
import { WeatherLookup } from "./WeatherLookup";

export const Drying = ({ route }: ScreenProps<"Drying">): ReactNode => {
  const { t } = useTranslation();
  const { locale, weather } = useDevice();
  const mark = useDecimalMark();
  const estimateDrying = useEstimateDrying();
  const [minutes, setMinutes] = useState<number | null>(null);
  const { added } = route.params;

  const { control, change, getValues, subscribe, submit, failure } = useSavingForm({
    schema: dryingForm(mark),
    values: dryingValues(route.params.cardId ?? null, locale.temperatureUnit),
    save: async (input) => {
      Keyboard.dismiss();
      setMinutes((await estimateDrying(input)).minutes);
    },
  });
  const source = useWatch({ control, name: "source" });
  const { field, fieldState } = useController({ control, name: "cardId" });
  const card = useCard(field.value).data;

  useEffect(() => subscribe({ formState: { values: true }, callback: () => setMinutes(null) }), [subscribe]);
  useEffect(() => void (added?.cardId && change("cardId", added.cardId)), [added, change]);
  useEffect(() => {
    if (!card) return;
    change("cut", card.cut);
    change("moisture", card.moisture);
  }, [card, change]);

  const byHand = (): void => change("source", "manual");
  const fillIn = (conditions: Conditions): void => {
    const { tempC, humidityPct, windKph } = conditionValues(conditions, getValues("tempC.unit"), mark);
    change("tempC", tempC);
    change("humidityPct", humidityPct);
    change("windKph", windKph);
    change("source", "weather");
  };

  const result = minutes === null ? null : t("units.minutes", { count: minutes });
  useAnnouncement(result);
  const action =
    result === null ? (
      <Button kind="primary" label={t("drying.estimate")} onPress={submit} />
    ) : (
      <Figure value={result} caption={t("drying.result")} />
    );
  return (
    <Screen title={t("drying.title")} failure={failure} actions={action}>
      <Body>
        <CardSelect
          card={card}
          pipeId={null}
          pickFor="Drying"
          placeholder={t("sessions.chooseCard")}
          error={fieldState.error?.message}
          onPick={field.onChange}
        />
        <PickOrType control={control} name="cut" label={t("tobacco.cut")} usual={CUTS} />
        <LevelField control={control} name="moisture" />
        <Section title={dotted(t("drying.conditions"), t(`drying.sources.${source}`))} />
        {weather && <WeatherLookup onWeather={fillIn} />}
        <TemperatureField control={control} onType={byHand} />
        <TextField
          control={control}
          name="humidityPct"
          kind="decimal"
          label={t("drying.humidity")}
          unit={t("units.percent")}
          onType={byHand}
        />
        <TextField
          control={control}
          name="windKph"
          kind="decimal"
          label={t("drying.wind")}
          unit={t("units.kph")}
          onType={byHand}
        />
        <EarlierEstimates cardId={field.value} />
      </Body>
    </Screen>
  );
};
