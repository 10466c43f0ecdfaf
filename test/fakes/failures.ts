import { isReadStatement, isWriteStatement } from '../../dev/standIns/interceptSqlStorage';

/** Counts operations, and fails one of them on request. */
function createCountdown(errorMessage) {
  let operationCount = 0;
  let failingOrdinal = null;
  return {
    getCount: () => operationCount,
    failAt(ordinal) {
      failingOrdinal = operationCount + ordinal;
    },
    countOperation() {
      operationCount += 1;
      if (operationCount === failingOrdinal) throw new Error(errorMessage);
    },
  };
}

/** Returns the controls with which a test injects failures, and the interceptors that raise them. */
export function createFailureInjector() {
  const sqlStatements = createCountdown('Injected failure: disk I/O error');
  const fileOperations = createCountdown('Injected failure: file I/O error');
  const failingKinds = new Set();
  const createSetter = (kind) => (isFailing) => void (isFailing ? failingKinds.add(kind) : failingKinds.delete(kind));

  function throwIfFailing(kind) {
    if (failingKinds.has(kind)) throw new Error(`Injected failure: ${kind}`);
  }

  return {
    throwIfFailing,
    controls: {
      /** Fails, once, the statement with this 1-based ordinal, counted from the call. BEGIN and COMMIT count. */
      failSqlStatement: sqlStatements.failAt,
      /** Fails, once, the file operation with this 1-based ordinal, counted from the call. */
      failFileOperation: fileOperations.failAt,
      getSqlStatementCount: sqlStatements.getCount,
      getFileOperationCount: fileOperations.getCount,
      setDatabaseOpenFailing: createSetter('database open'),
      setSqlReadsFailing: createSetter('SQL read'),
      setSqlWritesFailing: createSetter('SQL write'),
      setFileWritesFailing: createSetter('file write'),
      setPrinterFailing: createSetter('printer'),
      setRecognizerFailing: createSetter('recognizer'),
    },
    sqlInterceptors: {
      beforeOpen: () => throwIfFailing('database open'),
      beforeExecute(sql) {
        sqlStatements.countOperation();
        if (isWriteStatement(sql)) throwIfFailing('SQL write');
        if (isReadStatement(sql)) throwIfFailing('SQL read');
      },
    },
    beforeFileOperation(operation) {
      fileOperations.countOperation();
      if (operation === 'write') throwIfFailing('file write');
    },
  };
}
