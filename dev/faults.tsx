import type { SqlConnection, SqlValue } from '@/database/database';
import type { AppServices, DatePickerProps } from '@/services/appServices';

const POLL_INTERVAL_MS = 100;
const NEWER_SCHEMA_SQL = 'SELECT 999 AS user_version';
const NEWER_REVISION_SQL = 'SELECT revision + 1 AS revision FROM record_revision';

type FaultPoint =
  | 'databaseOpen'
  | 'databaseDelete'
  /** Every SELECT that names the bets table, so that the database still opens. */
  | 'betsRead'
  | 'databaseWrite'
  | 'filePick'
  | 'fileRead'
  | 'share';

/** `fail` rejects the call. `hang` suspends it until the fault is removed. */
export interface Faults extends Partial<Record<FaultPoint, 'fail' | 'hang'>> {
  /** The date picker throws during render, which reaches the error boundary. */
  datePickerRender?: 'fail';
  /** The database reports the schema version of a later release. */
  databaseSchema?: 'newer';
  /** The database reports one more change to the records, which makes an open preview stale. */
  recordRevision?: 'newer';
  network?: 'offline';
  passkeys?: 'unsupported';
}

/** Wraps services so that each call first applies the current result of getFaults. */
export function injectFaults(services: AppServices, getFaults: () => Faults): AppServices {
  const { databaseFiles, fileExchange, networkStatus, passkeyClient, DatePicker } = services;

  async function runWithFault<Result>(point: FaultPoint, operation: () => Promise<Result>) {
    while (getFaults()[point] === 'hang') {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    if (getFaults()[point] === 'fail') {
      throw new Error(`Injected fault: ${point}`);
    }
    return operation();
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      execAsync: (sql) => connection.execAsync(sql),
      closeAsync: () => connection.closeAsync(),
      runAsync: (sql, params) =>
        runWithFault('databaseWrite', () => connection.runAsync(sql, params)),
      getAllAsync<Row>(sql: string, params: SqlValue[]) {
        if (sql === 'PRAGMA user_version' && getFaults().databaseSchema === 'newer') {
          return connection.getAllAsync<Row>(NEWER_SCHEMA_SQL, []);
        }
        if (sql.endsWith('FROM record_revision') && getFaults().recordRevision === 'newer') {
          return connection.getAllAsync<Row>(NEWER_REVISION_SQL, []);
        }
        const readRows = () => connection.getAllAsync<Row>(sql, params);
        return /\bbets\b/.test(sql) ? runWithFault('betsRead', readRows) : readRows();
      },
    };
  }

  function FaultInjectingDatePicker(props: DatePickerProps) {
    if (getFaults().datePickerRender === 'fail') {
      throw new Error('Injected fault: datePickerRender');
    }
    return <DatePicker {...props} />;
  }

  return {
    ...services,
    databaseFiles: {
      ...databaseFiles,
      openConnection: (userId) =>
        runWithFault('databaseOpen', () => databaseFiles.openConnection(userId)).then(
          wrapConnection,
        ),
      deleteDatabase: (userId) =>
        runWithFault('databaseDelete', () => databaseFiles.deleteDatabase(userId)),
    },
    fileExchange: {
      ...fileExchange,
      pickFiles: () => runWithFault('filePick', () => fileExchange.pickFiles()),
      readBytes: (file) => runWithFault('fileRead', () => fileExchange.readBytes(file)),
      shareCsv: (fileName, text) =>
        runWithFault('share', () => fileExchange.shareCsv(fileName, text)),
    },
    networkStatus: {
      isOffline: async () => getFaults().network === 'offline' || networkStatus.isOffline(),
    },
    passkeyClient: { ...passkeyClient, isSupported: () => getFaults().passkeys !== 'unsupported' },
    DatePicker: FaultInjectingDatePicker,
  };
}
