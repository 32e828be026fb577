import { roundHalfUp } from "./numbers";

export type Conditions = { tempC: number; humidityPct: number; windKph: number };

const BASE_MINUTES = [
  ["plug", 90],
  ["flake", 60],
  ["ribbon", 40],
] as const;

const baseMinutes = (cut: string): number =>
  BASE_MINUTES.find(([word]) => cut.toLowerCase().includes(word))?.[1] ?? 50;

export const dryingMinutes = (input: Conditions & { cut: string; moisture: number }): number => {
  const minutes =
    baseMinutes(input.cut) *
    (input.moisture / 3) *
    (1 + (input.humidityPct - 50) / 100) *
    (20 / Math.max(input.tempC, 5)) *
    (1 - Math.min(input.windKph, 20) / 100);
  return roundHalfUp(Math.min(720, Math.max(10, minutes)));
};

export const TEMPERATURE_UNITS = ["celsius", "fahrenheit"] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const toCelsius = (degrees: number, unit: TemperatureUnit): number =>
  unit === "celsius" ? degrees : ((degrees - 32) * 5) / 9;

export const fromCelsius = (tempC: number, unit: TemperatureUnit): number =>
  unit === "celsius" ? tempC : (tempC * 9) / 5 + 32;
