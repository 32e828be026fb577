import { backup } from "./backup";
import { catalog } from "./catalog";
import { common, errors, fields, units } from "./common";
import { drying } from "./drying";
import { paywall } from "./paywall";
import { photos, pipes } from "./pipes";
import { sessions } from "./sessions";
import { ageGate, settings } from "./settings";
import { spreadsheets } from "./spreadsheets";
import { statistics } from "./statistics";
import { timer } from "./timer";
import { stock, tobacco } from "./tobacco";

export const en = {
  ageGate,
  backup,
  catalog,
  common,
  drying,
  errors,
  fields,
  paywall,
  photos,
  pipes,
  sessions,
  settings,
  spreadsheets,
  statistics,
  stock,
  timer,
  tobacco,
  units,
};
