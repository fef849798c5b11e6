import initSqlJs from 'sql.js/dist/sql-wasm.js';

/** Returns the distinct `EXPLAIN QUERY PLAN` lines of the statements that `runQueries` prepares. */
export async function listQueryPlanSteps(runQueries: () => unknown): Promise<string[]> {
  const { Database } = await initSqlJs();
  const prepareSpy = jest.spyOn(Database.prototype, 'prepare');
  await runQueries();
  const { calls, contexts } = prepareSpy.mock;
  prepareSpy.mockRestore();

  const steps = calls.flatMap(([query], index) => {
    const connection: InstanceType<typeof Database> = contexts[index];
    const rows = connection.exec(`EXPLAIN QUERY PLAN ${query}`)[0]?.values ?? [];
    return rows.map((row) => String(row.at(-1)));
  });
  return [...new Set(steps)];
}
