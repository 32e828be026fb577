/** Counts checks as they pass or fail, and prints the failures. */
export const newTally = () => {
  const counts = { passed: 0, failed: 0 };
  const check = async (name: string, assertion: () => unknown) => {
    try {
      await assertion();
      counts.passed++;
    } catch (error) {
      counts.failed++;
      console.log(`FAILED ${name}: ${error instanceof Error ? error.message : error}`);
    }
  };
  return { counts, check };
};

export type Check = ReturnType<typeof newTally>["check"];
