import type { PipeStatus } from "../rules/rotation";
import { t } from ".";

/** A count of minutes as hh:mm, or of seconds as mm:ss. The first part never wraps. */
export const sixties = (count: number): string =>
  [Math.floor(count / 60), count % 60].map((part) => String(part).padStart(2, "0")).join(":");

export const stopwatchText = (seconds: number): string =>
  seconds < 3600 ? sixties(seconds) : `${Math.floor(seconds / 3600)}:${sixties(seconds % 3600)}`;

export const chipText = (status: PipeStatus, minutesLeft: number): string =>
  status === "resting" ? t("pipes.restingLeft", { time: sixties(minutesLeft) }) : t(`pipes.status.${status}`);
