import type { FaultySqliteDriver } from '../fakes/FaultySqliteDriver';

const WRITE_PATTERN =
  /^\s*(begin|commit|insert|update|delete|replace|create|vacuum|pragma (wal_checkpoint|user_version =))/i;

/** The statements that `operation` runs and that a full disk can fail. */
export async function recordWrites(driver: FaultySqliteDriver, operation: () => Promise<unknown>) {
  const startIndex = driver.executedSql.length;
  await operation();
  return driver.executedSql.slice(startIndex).filter((sql) => WRITE_PATTERN.test(sql));
}

/** Fails the write at `writeIndex`, counted from now, and no other. */
export function failWriteAt(driver: FaultySqliteDriver, writeIndex: number) {
  let writeCount = 0;
  driver.shouldFail = (sql) => WRITE_PATTERN.test(sql) && writeCount++ === writeIndex;
}

export function getOutcome(operation: Promise<unknown>) {
  return operation.then(
    () => 'resolved',
    () => 'rejected',
  );
}
