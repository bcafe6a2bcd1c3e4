/** RxDB's bulk writes list the rows that they refused instead of throwing. This throws. */
export async function written(bulkWrite: Promise<{ error: unknown[] }>): Promise<void> {
  const { error } = await bulkWrite;
  if (error.length > 0) {
    throw new Error(`The store refused ${error.length} of the records`, { cause: error[0] });
  }
}
