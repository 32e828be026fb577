// Runs the Jest tests, then the Chromium tests on a fresh export, and adds up their results.
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";

const SUITES = [
  {
    command: "jest --json --outputFile test-results/jest.json",
    report: "test-results/jest.json",
    count: (report) => [report.numPassedTests, report.numFailedTests + report.numRuntimeErrorTestSuites],
  },
  {
    command: "npm run -s export:web && playwright test",
    report: "test-results/browser.json",
    count: ({ stats }) => [stats.expected, stats.unexpected],
  },
];

rmSync("test-results", { recursive: true, force: true });
mkdirSync("test-results");

let passed = 0;
let failed = 0;
for (const { command, report, count } of SUITES) {
  const { status } = spawnSync(command, { shell: true, stdio: "inherit" });
  const [good, bad] = existsSync(report) ? count(JSON.parse(readFileSync(report, "utf8"))) : [0, 0];
  passed += good;
  // A suite that could not even run counts as one failure.
  failed += status === 0 ? bad : Math.max(1, bad);
}

console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
