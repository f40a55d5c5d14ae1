import { readUserVersion, type SqlConnection } from "../sqlConnection";
import { MIGRATIONS } from "./migrations";

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs one task at a time, so that no statement joins or observes another task's transaction. */
export type UserDatabase = {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction. */
  write<Result>(task: Task<Result>): Promise<Result>;
};

export class NewerDatabaseError extends Error {}

async function runTransaction<Result>(
  connection: SqlConnection,
  task: Task<Result>
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, a full disk among them.
    if (await connection.isInTransactionAsync()) {
      await connection.execAsync("ROLLBACK");
    }
    throw error;
  }
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[]
): Promise<void> {
  const version = await readUserVersion(connection);
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version=${version} exceeds the supported ${migrations.length}`
    );
  }
  for (const [index, script] of [...migrations.entries()].slice(version)) {
    await runTransaction(connection, () =>
      connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`)
    );
  }
}

export async function createUserDatabase(connection: SqlConnection): Promise<UserDatabase> {
  await connection.execAsync("PRAGMA foreign_keys = ON");
  await migrateDatabase(connection, MIGRATIONS);
  // A commit then survives a kill without waiting for an fsync. This changes the file, so it
  // comes after the version check.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL");

  let previousTask: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = previousTask.then(() => task(connection));
    previousTask = Promise.allSettled([result]);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
  };
}
