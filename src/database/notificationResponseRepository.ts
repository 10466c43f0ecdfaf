import { HOUR_MS, type Instant } from '../domain/time/instant';
import type { NotificationResponse } from '../services/notificationScheduler';
import type { SqlExecutor } from '../services/sqlStorage';

const RETENTION_MS = 35 * 24 * HOUR_MS;

function getResponseId({ identifier, deliveredAt, action }: NotificationResponse): string {
  return `${identifier}/${deliveredAt}/${action}`;
}

/** The system can deliver a response twice. */
export async function isResponseHandled(sql: SqlExecutor, response: NotificationResponse): Promise<boolean> {
  const rows = await sql.execute('SELECT 1 FROM notification_response WHERE id = ? AND deferred_response IS NULL', [
    getResponseId(response),
  ]);
  return rows.length > 0;
}

/** Returns whether the user has responded to the notification `identifier` at or after `since`. */
export async function hasResponseSince(sql: SqlExecutor, identifier: string, since: Instant): Promise<boolean> {
  const rows = await sql.execute('SELECT 1 FROM notification_response WHERE received_at >= ? AND instr(id, ?) = 1', [
    since,
    `${identifier}/`,
  ]);
  return rows.length > 0;
}

export async function markResponseHandled(
  sql: SqlExecutor,
  response: NotificationResponse,
  now: Instant,
): Promise<void> {
  await sql.execute('DELETE FROM notification_response WHERE received_at < ?', [now - RETENTION_MS]);
  await sql.execute('INSERT OR REPLACE INTO notification_response (id, received_at) VALUES (?, ?)', [
    getResponseId(response),
    now,
  ]);
}

export async function deleteResponse(sql: SqlExecutor, response: NotificationResponse): Promise<void> {
  await sql.execute('DELETE FROM notification_response WHERE id = ?', [getResponseId(response)]);
}

/** Stores an unhandled `response`, so that it survives a restart of the JavaScript runtime. */
export async function deferResponse(sql: SqlExecutor, response: NotificationResponse, now: Instant): Promise<void> {
  await sql.execute(
    'INSERT OR IGNORE INTO notification_response (id, received_at, deferred_response) VALUES (?, ?, ?)',
    [getResponseId(response), now, JSON.stringify(response)],
  );
}

export async function listDeferredResponses(sql: SqlExecutor): Promise<NotificationResponse[]> {
  const rows = await sql.execute(
    'SELECT deferred_response FROM notification_response WHERE deferred_response IS NOT NULL',
  );
  return rows.map((row) => JSON.parse(String(row.deferred_response)) as NotificationResponse);
}
