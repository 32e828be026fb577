import { z } from "zod";
import type { Timer } from "../rules/timer";

export const timerSchema: z.ZodType<Timer> = z.object({
  startedAt: z.number().nullable().catch(null),
  runningSince: z.number().nullable().catch(null),
  banked: z.number().min(0).catch(0),
  puffs: z.int().min(0).catch(0),
  pipeId: z.string().nullable().catch(null),
});
