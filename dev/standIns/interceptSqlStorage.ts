import type { SqlStorage } from '../../src/services/sqlStorage';

interface SqlInterceptors {
  beforeOpen: () => void;
  /** The statement waits for a returned promise. */
  beforeExecute: (sql: string) => Promise<void> | void;
}

export function isReadStatement(sql: string): boolean {
  return /^\s*(SELECT|WITH)\b/i.test(sql);
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/i.test(sql);
}

/** Wraps `storage` so that an interceptor can delay a call, or fail it by throwing. ROLLBACK is never intercepted. */
export function interceptSqlStorage(storage: SqlStorage, { beforeOpen, beforeExecute }: SqlInterceptors): SqlStorage {
  return {
    delete: storage.delete,
    async open() {
      beforeOpen();
      const connection = await storage.open();
      return {
        close: connection.close,
        async execute(sql, parameters) {
          if (sql !== 'ROLLBACK') await beforeExecute(sql);
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}
