import { desc, eq, sql } from "drizzle-orm";
import type { DryingEstimate } from "../database/records";
import { dryingEstimates } from "../database/tables";
import { dryingMinutes, type Conditions } from "../rules/drying";
import { SECOND } from "../rules/time";
import type { DryingInput } from "../validation/drying-form";
import { track } from "./analytics";
import type { Collection } from "./collection";

const WEATHER_TIMEOUT = 10 * SECOND;

export type WeatherProblem = "denied" | "unreachable";

/** The weather in a city, or without one where the phone is. It gives up after ten seconds. */
export const currentWeather = async (
  { device }: Collection,
  city: string | null,
): Promise<Conditions | WeatherProblem> => {
  const { weather, location } = device;
  if (!weather) return "unreachable";
  if (city === null && !(await location.requestPermission().catch(() => false))) return "denied";

  const ask = async (): Promise<Conditions> =>
    weather.current(city === null ? await location.locate() : { city });
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve("unreachable"), WEATHER_TIMEOUT);
    void ask()
      .then(resolve, () => resolve("unreachable"))
      .finally(() => clearTimeout(timeout));
  });
};

export const estimateDrying = async (collection: Collection, input: DryingInput): Promise<DryingEstimate> => {
  const { database, device } = collection;
  const estimate = {
    ...input,
    id: device.newId(),
    minutes: dryingMinutes(input),
    createdAt: device.clock.now(),
  };
  await database.write((db) => db.insert(dryingEstimates).values(estimate));
  track(collection, "drying_estimated");
  return estimate;
};

export const latestEstimates = async (
  { database }: Collection,
  cardId: string | null,
): Promise<DryingEstimate[]> =>
  cardId === null
    ? []
    : database.read((db) =>
        db
          .select()
          .from(dryingEstimates)
          .where(eq(dryingEstimates.cardId, cardId))
          .orderBy(desc(dryingEstimates.createdAt), sql`rowid desc`)
          .limit(3),
      );
