import { useMemo } from 'react';

import { createRaceLookup } from '@/domain/storedRecords';
import type { ImportPreview } from '@/import/importPreview';
import { describeMatch } from '@/import/matching/describeMatch';
import type { Match } from '@/import/matching/match';

/** Returns the lookups by which a list renders one visible row of preview at a time. */
export function usePreviewLookups({ result }: ImportPreview) {
  return useMemo(() => {
    const getRace = createRaceLookup(result.races);
    return { getRace, describeMatch: (match: Match) => describeMatch(match, getRace) };
  }, [result]);
}
