import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { IconButton } from "../../components/button/IconButton";
import { Field } from "../../components/fields/Field";
import { Input } from "../../components/fields/Input";
import type { Conditions } from "../../rules/drying";
import { useCurrentWeather } from "../../hooks/drying";
import { MAX } from "../../rules/limits";
import type { WeatherProblem } from "../../services/drying";

type Props = { onWeather: (weather: Conditions) => void };

/** Fills in the conditions from the weather. Whatever goes wrong, they can still be typed below it. */
export const WeatherLookup = ({ onWeather }: Props): ReactNode => {
  const { t } = useTranslation();
  const currentWeather = useCurrentWeather();
  const [city, setCity] = useState("");
  const [state, setState] = useState<WeatherProblem | "noCity" | "fetching" | null>(null);
  const fetching = state === "fetching";

  const lookUp = async (place: string | null): Promise<void> => {
    if (place === "") return setState("noCity");
    setState("fetching");
    const weather = await currentWeather(place);
    setState(typeof weather === "string" ? weather : null);
    if (typeof weather !== "string") onWeather(weather);
  };
  const lookUpCity = (): void => void lookUp(city.trim());

  return (
    <>
      <Button label={t("drying.useLocation")} disabled={fetching} onPress={() => void lookUp(null)} />
      <Field
        label={t("drying.city")}
        hint={fetching && t("drying.fetching")}
        error={state && !fetching ? t(`drying.problems.${state}`) : undefined}
      >
        <Input
          label={t("drying.city")}
          autoCapitalize="words"
          enterKeyHint="search"
          maxLength={MAX.label}
          value={city}
          onChangeText={setCity}
          onSubmitEditing={lookUpCity}
          trailing={
            <IconButton
              icon="search"
              tone="accent"
              label={t("drying.useCity")}
              disabled={fetching}
              onPress={lookUpCity}
            />
          }
        />
      </Field>
    </>
  );
};
