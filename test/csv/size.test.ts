import { dumpTables } from "../support/sqlite";
import { newImporter } from "./importer";
import { longSessionsFile } from "./long-file";

test("30,000 rows import with progress that only grows, and can be cancelled half way", async () => {
  const { preview, commit, rows, world } = await newImporter();
  const shown = await preview(longSessionsFile(30_000));
  const before = dumpTables(world.sqlite);
  const stop = new AbortController();
  const halfWay = { signal: stop.signal, onProgress: (fraction: number) => fraction > 0.3 && stop.abort() };
  await expect(commit(shown, halfWay)).rejects.toThrow("Cancelled");
  expect(dumpTables(world.sqlite)).toEqual(before);

  const fractions: number[] = [];
  const counts = await commit(shown, { onProgress: (fraction) => fractions.push(fraction) });
  expect(counts).toEqual({ sessions: 30_000, pipes: 40, tobacco: 150, filled: 0 });
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(new Set((await rows("sessions")).map((row) => row.Notes)).size).toBe(30_000);
  expect(await commit(shown)).toMatchObject({ sessions: 0 });
});
