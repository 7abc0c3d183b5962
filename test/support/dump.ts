const TABLES = `
  SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname IN ('public', 'graphile_worker')`;

/** Every row of every table, the job queue's included, as "table: row". */
export async function dumpRows({ sequelize }) {
  const select = (sql) => sequelize.query(sql, { type: 'SELECT' });
  const rows = [];
  for (const { name } of await select(TABLES)) {
    const found = await select(`SELECT whole::text FROM ${name} whole`);
    rows.push(...found.map(({ whole }) => `${name}: ${whole}`));
  }
  return rows;
}
