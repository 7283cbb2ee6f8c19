/** What the global setup prepares once for all workers. */
export interface TestRun {
  buildDirectory: string;
  keysDirectory: string;
  templateDatabaseName: string;
}

export function publishTestRun(testRun: TestRun): void {
  process.env.E2E_TEST_RUN = JSON.stringify(testRun);
}

export function getTestRun(): TestRun {
  return JSON.parse(process.env.E2E_TEST_RUN ?? '') as TestRun;
}
