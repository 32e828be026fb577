import { deleteDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "../../src/device";
import { openSqlite } from "../../src/device/expo/sqlite";
import { answers } from "./answers";

const NAME = "briarwise-dev.db";
/** Long enough for a page that is being reloaded to let go. */
const TAB_WAIT_MS = 1500;

let claim: Promise<void> | undefined;

/** The browser lets only one tab use SQLite's files. This tab holds the claim until it closes. */
const claimTab = (): Promise<void> =>
  (claim ??= new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, { signal: AbortSignal.timeout(TAB_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => {
        claim = undefined;
        reject(new Error("Briarwise is open in another tab. Close that tab, then retry."));
      });
  }));

export const openInThisTab = async (name: string): Promise<SqlConnection> => {
  await claimTab();
  return openSqlite(name);
};

/** Waits until whoever has the database open has closed it, and gives the way to pass it on. */
const takeTurn = async (): Promise<() => void> => {
  await claimTab();
  return new Promise(
    (granted) => void navigator.locks.request(`${NAME} turn`, () => new Promise<void>(granted)),
  );
};

export const openDatabase = async (): Promise<SqlConnection> => {
  if (answers.get().database === "fails to open") throw new Error("unable to open database file");
  const passOn = await takeTurn();
  try {
    const connection = await openSqlite(NAME);
    return {
      query: connection.query,
      execute: async (sql) => {
        if (sql === "commit" && answers.get().database === "fails to write")
          throw new Error("database or disk is full");
        await connection.execute(sql);
      },
      close: () => connection.close().finally(passOn),
    };
  } catch (error) {
    passOn();
    throw error;
  }
};

export const deleteDatabase = async (): Promise<void> => {
  const passOn = await takeTurn();
  await deleteDatabaseAsync(NAME).finally(passOn);
};
