/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Statement returned ${rows.length} rows; expected 1`);
  }
  return row;
}
