import { GRAM } from "../../src/rules/weight";
import { switchAlerts } from "../../src/services/alerts";
import { exportBackup, shareBackup } from "../../src/services/backup/export";
import { addCard, deleteCard, editCard } from "../../src/services/cards";
import type { Collection } from "../../src/services/collection";
import { estimateDrying } from "../../src/services/drying";
import { discardLoosePhotos } from "../../src/services/photos";
import { addPipe, deletePipe, editPipe, markDrying } from "../../src/services/pipes";
import { restoreBackup } from "../../src/services/restore/restore";
import { deleteSession, editSession, logSession, undoSession } from "../../src/services/sessions";
import { importPreviewed } from "../../src/services/spreadsheets/import";
import { pickSheet, previewImport } from "../../src/services/spreadsheets/preview";
import { changeStock, reinstateEntry, removeEntry } from "../../src/services/stock-entries";
import { checkEntitlement, purchase, restorePurchase } from "../../src/services/subscription";
import { clearTimer, countPuff, startTimer, stopTimer } from "../../src/services/timer";
import { suggestLayout } from "../../src/spreadsheets/table";
import { AGREED, labelledPhoto, storePhotos, WEATHER } from "../backup/support";
import { aCard, aPipe, aSession } from "../support/records";
import type { Known } from "./scene";

export type Write = {
  run: (collection: Collection, known: Known) => unknown;
  /** The file that the document picker gives. */
  picks?: (known: Known) => Uint8Array;
  /** Runs first, without faults. */
  prepare?: (collection: Collection, known: Known) => unknown;
  /** Nothing of it is left after the next launch. */
  temporary?: true;
};

const twoPhotos = (collection: Collection) => storePhotos(collection, ["stem", "bowl"].map(labelledPhoto));
const importing = (csv: string): Write => ({
  picks: () => Buffer.from(csv),
  run: async (c) => {
    const sheet = (await pickSheet(c))!;
    await importPreviewed(c, await previewImport(c, sheet, suggestLayout(sheet)!));
  },
});
const runTimer = (c: Collection, k: Known) => startTimer(c, k.eclat);

/** Every service that writes. Each is tried on the collection of `scene.ts`. */
export const WRITES: Record<string, Write> = {
  "log a session": { run: (c, k) => logSession(c, aSession({ pipeId: k.eclat, cardId: k.navy })) },
  "move a session to another card": {
    run: (c, k) => editSession(c, k.sessionId, { cardId: k.nightcap, portion: { weight: 35 * GRAM } }),
  },
  "delete a session": { run: (c, k) => deleteSession(c, k.sessionId) },
  "undo deleting a session": { run: (c, k) => undoSession(c, k.deletedSession) },
  "add stock": { run: (c, k) => changeStock(c, k.navy, "add", { packages: 1 }) },
  "set stock": { run: (c, k) => changeStock(c, k.navy, "set", { weight: 5 * GRAM }) },
  "remove a stock entry": { run: (c, k) => removeEntry(c, k.entry.seq) },
  "put a stock entry back": { run: (c, k) => reinstateEntry(c, k.removedEntry) },
  "add a card": { run: (c) => addCard(c, aCard()) },
  "edit a card": {
    run: (c, k) => editCard(c, k.navy, { packageSize: 100 * GRAM, quantity: { packages: 3 } }),
  },
  "delete a card": { run: (c, k) => deleteCard(c, k.navy) },
  "add a pipe with photos": { run: async (c) => addPipe(c, aPipe({ photos: await twoPhotos(c) })) },
  "change a pipe's photos": {
    run: async (c, k) => editPipe(c, k.eclat, { photos: [...(await twoPhotos(c)), k.photo] }),
  },
  "delete a pipe with photos": { run: (c, k) => deletePipe(c, k.eclat) },
  "discard unsaved photos": { run: async (c) => discardLoosePhotos(c, await twoPhotos(c)), temporary: true },
  "mark a pipe as drying": { run: (c, k) => markDrying(c, k.eclat, 12) },
  "estimate drying": { run: (c, k) => estimateDrying(c, { ...WEATHER, cardId: k.nightcap }) },
  "check the subscription": { run: checkEntitlement },
  subscribe: { run: (c) => purchase(c, "annual") },
  "restore a purchase": { run: restorePurchase },
  "switch alerts off": { run: (c) => switchAlerts(c, false) },
  "start the timer": { run: runTimer },
  "count a puff": { prepare: runTimer, run: countPuff },
  "stop the timer": { prepare: runTimer, run: stopTimer },
  "clear the timer": { prepare: runTimer, run: clearTimer },
  "import pipes": importing("Name,Maker,Shape\nRoma,Savinelli,Pot\nLegend,,Poker"),
  "import tobacco": importing("Blend,Brand,Stock (g)\nPlug,Condor,50\nTwist,,25"),
  "import sessions": importing("Date,Pipe,Tobacco,Grams\n2027-02-01 20:00,Dublin,Plug,3"),
  "export a backup": { run: async (c) => shareBackup(c, await exportBackup(c)), temporary: true },
  "restore a backup": { picks: (k) => k.otherBackup, run: (c) => restoreBackup(c, "file", AGREED) },
  "go back to the safety copy": { run: (c) => restoreBackup(c, "safetyCopy", AGREED) },
};
