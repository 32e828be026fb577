export type RefusalReason = "limit" | "gone" | "futureStart" | "tooManyPhotos" | "tooMuchStock";

/** A write that the rules forbid. Nothing was changed. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Refused: ${reason}`);
    this.reason = reason;
  }
}

/** The record that a write needs, which may have been deleted since its screen opened. */
export const required = <Row>(row: Row | null | undefined): Row => {
  if (row === undefined || row === null) throw new Refusal("gone");
  return row;
};
