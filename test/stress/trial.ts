import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import type { Device } from "../../src/device";
import { openCollection } from "../../src/services/open-collection";
import { storageOf } from "../backup/support";
import { readerOf } from "../support/memory-files";
import { settled } from "../support/phone";
import { FAULT_KINDS, faultyDevice, type Fault } from "./faulty-device";
import { imageOf, onPhone, type Image } from "./image";
import { assertSound } from "./soundness";
import type { Check } from "./tally";

export type Trial = {
  name: string;
  start: Image;
  /** Faults begin once it has called `arm`. */
  act: (device: Device, arm: () => void) => Promise<unknown>;
  picked?: Uint8Array;
  /** A launch would hide the difference between before and after, so the storage is compared as it lies. */
  comparedAsLeft?: boolean;
  /** Before and after are the same once the app has launched again. */
  temporary?: boolean;
};

export const attempt = ({ start, act, picked }: Trial, fault?: Fault) =>
  onPhone(start, async (phone) => {
    if (picked) phone.device.documents.pick = async () => ({ ...readerOf(picked), name: "picked" });
    const { device, state } = faultyDevice(phone.device, fault);
    const error = await act(device, () => (state.armed = true)).then(
      () => null,
      (thrown) => thrown,
    );
    await settled();
    return { ...state, error, image: imageOf(phone.world) };
  });

const observe = ({ comparedAsLeft }: Trial, image: Image) =>
  onPhone(image, async (phone) => {
    const { sqlite } = phone.world;
    if (!comparedAsLeft) await assertSound({ ...phone, collection: await openCollection(phone.device) });
    return {
      ...storageOf(phone),
      schema: sqlite.exec("pragma user_version; select sql from sqlite_master order by name"),
    };
  });

/** Runs a trial without faults, then fails each of its operations in both ways. Gives how many it has. */
export const runTrial = async (trial: Trial, check: Check) => {
  const before = await observe(trial, trial.start);
  const undisturbed = await attempt(trial);
  const after = await observe(trial, undisturbed.image);
  assert.ifError(undisturbed.error);
  assert.equal(isDeepStrictEqual(before, after), Boolean(trial.temporary), "it did not have its effect");

  for (const [at, operation] of undisturbed.operations.entries()) {
    for (const kind of FAULT_KINDS) {
      await check(`${trial.name}, ${kind} at ${at} (${operation.slice(0, 70)})`, async () => {
        const { error, image, openFiles, operations } = await attempt(trial, { kind, at });
        assert.equal(operations[at], operation, "the fault was not reached");
        const found = await observe(trial, image);
        const [isBefore, isAfter] = [before, after].map((whole) => isDeepStrictEqual(found, whole));
        assert(isBefore || isAfter, "the storage is neither as before nor as after");
        if (kind === "death") return;
        assert(error ? isBefore : isAfter, "the caller was told the wrong outcome");
        assert.equal(openFiles, 0, "a file was left open");
      });
    }
  }
  return undisturbed.operations.length;
};
