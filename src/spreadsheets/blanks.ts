import { DEFAULT_LOW_THRESHOLD } from "../rules/limits";
import type { PipeFacts } from "./own-format";
import type { CardRow } from "./tobacco-rows";

// What a record holds where a file says nothing.

export const BLANK_PIPE: Omit<PipeFacts, "name" | "maker" | "restHours"> = {
  shape: null,
  material: "",
  lengthMm: null,
  weightG: null,
  bowlDepthMm: null,
  chamberMm: null,
  filter: "none",
  bowlSize: null,
  inRotation: true,
  notes: "",
};

export const BLANK_CARD: Omit<CardRow, "name" | "manufacturer"> = {
  cut: "",
  strength: 3,
  moisture: 3,
  stock: 0,
  packages: null,
  stockMode: "weight",
  packageSize: null,
  lowThreshold: DEFAULT_LOW_THRESHOLD,
  notes: "",
};
