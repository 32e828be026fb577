// Fails if tooling got into a phone bundle. Run `npm run export:ios` and `npm run export:android` first.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const APP = "src/app/App.tsx";
const TOOLING = /^(dev|test|bench)\/|\.test\.[^/]+$/;

/** The paths in an export's source maps, from the project's root. */
const sourcesIn = (folder) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), "utf8")).sources)
    .map((source) => source.replaceAll("\\", "/").replace(/^\//, ""));

const problemsWith = (sources, platform) => {
  if (sources.length === 0) return [`no source map: run "npm run export:${platform}"`];
  // Without this, a map that spelled its paths another way would pass whatever it held.
  if (!sources.includes(APP)) return [`the source map lacks ${APP}`];
  return sources.filter((source) => TOOLING.test(source)).map((source) => `the bundle holds ${source}`);
};

for (const platform of ["ios", "android"]) {
  const sources = sourcesIn(path.join("dist", platform));
  const problems = problemsWith(sources, platform);
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${sources.length} sources, none of them tooling`);
}
