import { HOUR_MS, type Instant } from '../domain/time/instant';
import type { NotificationResponse } from '../services/notificationScheduler';
import type { SqlExecutor } from '../services/sqlStorage';

const RETENTION_MS = 35 * 24 * HOUR_MS;

function getResponseId({ identifier, deliveredAt, action }: NotificationResponse): string {
  return `${identifier}/${deliveredAt}/${action}`;
}

/** Marks `response` as handled. Returns false when it already was, because the system can deliver it twice. */
export async function claimResponse(sql: SqlExecutor, response: NotificationResponse, now: Instant): Promise<boolean> {
  await sql.execute('DELETE FROM notification_response WHERE received_at < ?', [now - RETENTION_MS]);
  const rows = await sql.execute(
    `INSERT INTO notification_response (id, received_at) VALUES (?, ?)
    ON CONFLICT DO UPDATE SET deferred_response = NULL WHERE deferred_response IS NOT NULL
    RETURNING id`,
    [getResponseId(response), now],
  );
  return rows.length > 0;
}

export async function releaseResponse(sql: SqlExecutor, response: NotificationResponse): Promise<void> {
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
