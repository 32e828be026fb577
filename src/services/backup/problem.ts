import { ZipError, type ZipProblem } from "../../archive/zip-error";

export type BackupProblem =
  | ZipProblem
  | "foreign"
  | "several"
  | "newer"
  | "incomplete"
  | "invalid"
  | "duplicate"
  | "brokenLink"
  | "noSafetyCopy"
  | "collectionTooLarge"
  | "collectionInvalid"
  | "cancelled";

/** Why an export or a restore stopped. Nothing was changed. `detail` says where in the backup the fault is. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    readonly detail?: string,
  ) {
    super(`Backup stopped: ${problem}`);
  }
}

/** Whether an error names its cause. Any other comes from the phone's storage. */
export const hasProblem = (error: unknown): error is BackupError | ZipError =>
  error instanceof BackupError || error instanceof ZipError;
