import type { Connection, SqlRow } from './connection';

export interface Table {
  name: string;
  keyColumns: readonly string[];
  /** Columns that keep the value of the first insert. */
  immutableColumns?: readonly string[];
}

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 1000;

/**
 * Inserts or updates `rows`, which all have the same columns. Table and column names are
 * interpolated and must be source constants; values are bound.
 */
export async function upsertRows(
  connection: Connection,
  { name, keyColumns, immutableColumns = [] }: Table,
  rows: readonly SqlRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow);
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => !keyColumns.includes(column) && !immutableColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${name} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
