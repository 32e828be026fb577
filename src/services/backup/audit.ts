import type { ZodType } from "zod";
import { RECORD_SCHEMAS, type BackupRecords, type RecordKind } from "../../validation/backup-records";
import { BackupError } from "./problem";

/** Parses what was found at `place` in a backup, or names the first field at fault. */
export const parseAt = <Value>(place: string, schema: ZodType<Value>, found: unknown): Value => {
  const parsed = schema.safeParse(found);
  if (parsed.success) return parsed.data;
  throw new BackupError("invalid", [place, ...(parsed.error.issues[0]?.path ?? [])].join(" "));
};

export type Audit = {
  /** Checks one more record, against itself and those before it. Kinds must come in their order. */
  admit: <Kind extends RecordKind>(kind: Kind, found: unknown, place: string) => BackupRecords[Kind];
  /** Checks what only the whole can show, and gives the last place taken in the order of recording. */
  finish: () => number;
};

/** The test of a backup's records. Export applies it too, so it can write nothing that restore would refuse. */
export const beginAudit = (): Audit => {
  const pipes = new Set<string>();
  const photos = new Set<string>();
  const photoSlots = new Set<string>();
  const cards = new Set<string>();
  const stockedCards = new Set<string>();
  const sessions = new Set<string>();
  const estimates = new Set<string>();
  const seqs = new Set<number>();
  let lastSeq = 0;
  let currentPlace = "";

  const claim = <Key>(taken: Set<Key>, key: Key): void => {
    if (taken.has(key)) throw new BackupError("duplicate", currentPlace);
    taken.add(key);
  };
  const follow = (targets: Set<string>, id: string | null): void => {
    if (id !== null && !targets.has(id)) throw new BackupError("brokenLink", currentPlace);
  };
  const enterLedger = ({ seq, cardId }: { seq: number; cardId: string | null }): void => {
    claim(seqs, seq);
    follow(cards, cardId);
    lastSeq = Math.max(lastSeq, seq);
  };

  const checks: { [Kind in RecordKind]: (record: BackupRecords[Kind]) => void } = {
    pipes: ({ id }) => claim(pipes, id),
    photos: ({ id, pipeId, position }) => {
      claim(photos, id);
      claim(photoSlots, `${position} ${pipeId}`);
      follow(pipes, pipeId);
    },
    cards: ({ id }) => claim(cards, id),
    entries: (entry) => {
      enterLedger(entry);
      if (entry.kind !== "add") stockedCards.add(entry.cardId);
    },
    sessions: (session) => {
      claim(sessions, session.id);
      enterLedger(session);
      follow(pipes, session.pipeId);
    },
    estimates: ({ id, cardId }) => {
      claim(estimates, id);
      follow(cards, cardId);
    },
  };

  return {
    admit: (kind, found, place) => {
      currentPlace = place;
      const record = parseAt(place, RECORD_SCHEMAS[kind], found);
      checks[kind](record);
      return record;
    },
    finish: () => {
      for (const id of cards) if (!stockedCards.has(id)) throw new BackupError("brokenLink", `cards ${id}`);
      return lastSeq;
    },
  };
};
