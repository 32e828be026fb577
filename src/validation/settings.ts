import { z } from "zod";
import { MAX } from "../rules/limits";
import { GRAM, WEIGHT_UNITS } from "../rules/weight";

/** Settings as they are stored. A missing or unreadable one takes its default, and the others stay. */
export const settingsSchema = z.object({
  unit: z.enum(WEIGHT_UNITS).catch("g"),
  defaultRestHours: z.number().min(0).max(MAX.restHours).catch(24),
  bowlSize: z
    .int()
    .positive()
    .max(MAX.bowlSize)
    .catch(3 * GRAM),
  alertsOn: z.boolean().catch(true),
  analyticsOn: z.boolean().catch(false),
  soundOn: z.boolean().catch(true),
  vibrationOn: z.boolean().catch(true),
  reminderSeconds: z.int().min(1).max(MAX.reminderSeconds).catch(60),
  ageConfirmedAt: z.number().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
