import { existsSync } from "node:fs";
import path from "node:path";

/** The file named after `npm run SCRIPT --`, relative to where npm was called. */
export const fileArgument = (script: string) => {
  const file = process.argv[2] && path.resolve(process.env.INIT_CWD ?? ".", process.argv[2]);
  if (file && existsSync(file)) return file;
  console.error(file ? `There is no file ${file}` : `Usage: npm run -s ${script} -- FILE`);
  process.exit(2);
};

export const report = (passed: number, failed: number) => {
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
};
