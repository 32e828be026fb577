import type { ByteReader, Device, SqlConnection } from "../../src/device";

/** After an error the next operation works again. After a death none does. */
export const FAULT_KINDS = ["error", "death"] as const;
export type Fault = { kind: (typeof FAULT_KINDS)[number]; at: number };

/** Wraps a device so that, once armed, it lists each operation on storage and fails the one at `fault.at`. */
export const faultyDevice = (real: Device, fault?: Fault) => {
  const state = { armed: false, operations: [] as string[], openFiles: 0 };

  const reach = (operation: string, beforeFailing?: () => unknown) => {
    if (!state.armed) return;
    const index = state.operations.push(operation) - 1;
    if (index === fault?.at) beforeFailing?.();
    if (index === fault?.at || (fault?.kind === "death" && index > fault.at))
      throw new Error(`Injected ${fault.kind}`);
  };
  const guarded =
    <Args extends unknown[], Result>(name: string, call: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      reach(`${name} ${args[0] ?? ""}`);
      return call(...args);
    };

  const closer = (file: { close: () => Promise<void> }) => {
    state.openFiles++;
    return async () => {
      state.openFiles--;
      await file.close();
      reach("close");
    };
  };
  const reader = <File extends ByteReader>(file: File | null) =>
    file && { ...file, read: guarded("read at", file.read), close: closer(file) };

  const connection = (sqlite: SqlConnection): SqlConnection => ({
    query: guarded("query", sqlite.query),
    // A migration comes as one script, and can fail at each of its statements.
    execute: async (script) => {
      for (const statement of script.split(";").filter((text) => text.trim()))
        await guarded("execute", sqlite.execute)(statement);
    },
    close: sqlite.close,
  });

  const device: Device = {
    ...real,
    openDatabase: () => guarded("open the database", real.openDatabase)().then(connection),
    keyValues: {
      get: real.keyValues.get,
      set: (key, value) => {
        reach(`set ${key}`);
        real.keyValues.set(key, value);
      },
    },
    files: {
      uriOf: real.files.uriOf,
      list: guarded("list", real.files.list),
      remove: guarded("remove", real.files.remove),
      open: (path) => guarded("open", real.files.open)(path).then(reader),
      create: async (path) => {
        const file = await guarded("create", real.files.create)(path);
        const write = async (bytes: Uint8Array) => {
          reach(`write ${path}`, () => file.write(bytes.subarray(0, bytes.length >> 1)));
          await file.write(bytes);
        };
        return { write, close: closer(file) };
      },
    },
    documents: {
      pick: () => guarded("pick", real.documents.pick)().then(reader),
      share: guarded("share", real.documents.share),
    },
  };
  return { device, state };
};
