import { useEffect, useState } from 'react';

import type { Database } from '@/database/database';
import { NewerSchemaError } from '@/database/migrations/migrations';
import { useSessionContext } from '@/hooks/session/useSession';

export type DatabaseFailure = 'newerSchema' | 'unreadable';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'open'; database: Database }
  | { status: 'failed'; failure: DatabaseFailure };

function createFailedState(error: unknown): DatabaseState {
  return {
    status: 'failed',
    failure: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable',
  };
}

/** Keeps the database of userId open while the calling component is mounted. */
export function useAccountDatabase(userId: string) {
  const { databases } = useSessionContext();
  const [databaseState, setDatabaseState] = useState<DatabaseState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const databasePromise = databases.open(userId);
    databasePromise.then(
      (database) => setDatabaseState({ status: 'open', database }),
      (error: unknown) => setDatabaseState(createFailedState(error)),
    );
    // This closes only its own connection: a newer React root may have opened the file again.
    return () => void databasePromise.then((database) => database.close()).catch(() => undefined);
  }, [databases, userId, attemptCount]);

  function retryOpening() {
    setDatabaseState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { databaseState, retryOpening };
}
