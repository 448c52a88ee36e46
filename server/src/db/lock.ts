import Sqlite from 'better-sqlite3';

export const isBusy = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/**
 * Claims a database for one server, and gives the function that lets it go. The claim is a lock on
 * a file beside it, so backups can still read it, and it ends with the process, however that ends.
 */
export const claimDatabase = (file: string): (() => void) => {
  const lock = new Sqlite(`${file}.lock`, { timeout: 0 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw isBusy(error) ? new Error(`another server is using ${file}`) : error;
  }
  return () => void lock.close();
};
