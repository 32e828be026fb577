import { HOUR } from "../../src/rules/time";

/** A session every three hours back from the end of 2026, across 40 pipes and 150 blends. */
export const longSessionsFile = (count: number) => {
  const rows = Array.from({ length: count }, (_, index) => {
    const start = new Date(Date.UTC(2027, 0) - (count - index) * 3 * HOUR).toISOString();
    return `${start},45,Pipe ${index % 40},Blend ${index % 150},2.5,${1 + (index % 5)},"Note ${index}, on the porch"`;
  });
  return ["Start,Minutes,Pipe,Tobacco,Amount (g),Rating,Notes", ...rows].join("\n");
};
