import { currentWeather, estimateDrying, latestEstimates } from "../services/drying";
import { actionHook } from "./collection";
import { readingHook } from "./queries";

export const useCurrentWeather = actionHook(currentWeather);
export const useEstimateDrying = actionHook(estimateDrying);
export const useLatestEstimates = readingHook(latestEstimates, { transient: true });
