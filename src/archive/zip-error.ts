export type ZipProblem =
  "notZip" | "cutOff" | "damaged" | "encrypted" | "compression" | "unsafePath" | "overflows" | "tooLarge";

/** A zip file that cannot be read. `detail` is the path of the entry at fault, where there is one. */
export class ZipError extends Error {
  constructor(
    readonly problem: ZipProblem,
    readonly detail?: string,
  ) {
    super(`Unreadable zip: ${problem}`);
  }
}
