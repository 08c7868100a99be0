import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { formatProfit } from '@/domain/numberFormat';

import type { ResultsEditor } from './useResultsEditor';

/** The outcome of the last settlement, with its Undo. Unlike a toast, it covers no ticket. */
export function SettlementStatus({ editor }: { editor: ResultsEditor }) {
  const { t } = useTranslation();
  const { saveStatus, lastSettled, hasUndoFailed, undoLastSettlement } = editor;

  if (saveStatus === 'failed') {
    return <Notice tone="error" message={t('results.settleFailed')} />;
  }
  if (!lastSettled) {
    return null;
  }
  const settledText = t('results.settled', {
    count: lastSettled.settlements.length,
    profit: formatProfit(lastSettled.profitYen),
  });

  return (
    <Notice
      tone={hasUndoFailed ? 'error' : 'success'}
      message={hasUndoFailed ? t('results.undoFailed') : settledText}
      action={{ label: t('common.actions.undo'), onPress: undoLastSettlement }}
    />
  );
}
