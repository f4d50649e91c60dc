import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// Connection exception, insufficient resources, operator intervention, deadlock and lock timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|40P01|55P03)/;
// pg reports a lost or refused connection as a plain Error.
const CONNECTION_ERROR_PATTERN =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|trying to connect|not queryable/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}

export function isDatabaseUnavailableError(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  return CONNECTION_ERROR_PATTERN.test(error.message);
}
