import type { Instant } from "../../rules/time";
import type { Counts } from "../../validation/backup-records";
import { withFile } from "../files";
import { countRecords } from "./tables";
import type { Collection } from "../collection";
import { openSafetyCopy } from "../restore/safety-copy";

export type BackupOverview = { counts: Counts; safetyCopy: { madeAt: Instant; size: number } | null };

export const backupOverview = ({ database, device }: Collection): Promise<BackupOverview> =>
  database.read(async (db) => ({
    counts: await countRecords(db),
    safetyCopy: await withFile(
      openSafetyCopy(db, device),
      async (copy) => copy && { madeAt: copy.madeAt, size: copy.size },
    ),
  }));
