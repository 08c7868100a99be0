import { useMemo, useState } from 'react';

import { formatInteger } from '@/domain/numberFormat';
import { changeMethod } from '@/domain/selection/draftEdits';
import { countCombinations, isSelectionComplete } from '@/domain/selection/expandSelection';
import type { TicketRules } from '@/domain/selection/selection';
import {
  createDraft,
  createEmptyDraft,
  getBaseMethod,
  toSelection,
} from '@/domain/selection/selectionDraft';
import { listNumbers } from '@/domain/selection/selectionNumbers';
import { calculateUnitStake, getUnitStakeLimits } from '@/domain/selection/unitStake';
import { parseAmount, STAKE_LIMITS } from '@/domain/validation';
import type { HorsesParams } from '@/navigation/routes';

function getInitialUnitStake({
  selection,
  betType,
  unitStakeYen,
  enteredStakeYen,
}: HorsesParams): number | null {
  return selection && enteredStakeYen !== null
    ? calculateUnitStake(enteredStakeYen, countCombinations(selection, betType))
    : unitStakeYen;
}

/** The draft of the Horses screen, with its count and the stake of each combination. */
export function useHorsesEditor(params: HorsesParams, rules: TicketRules) {
  const { betType, enteredStakeYen } = params;
  const [initialDraft] = useState(() =>
    params.selection ? createDraft(params.selection, rules) : createEmptyDraft('single', rules),
  );
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const [methodTab, setMethodTab] = useState(getBaseMethod(initialDraft.method));
  const [initialUnitStakeYen] = useState(() => getInitialUnitStake(params));
  const [editedUnitStakeText, setUnitStakeText] = useState<string | null>(null);

  // A change of methodTab converts a copy of editedDraft, so changing back restores every number.
  const { draft, selection, count } = useMemo(() => {
    const draft =
      getBaseMethod(editedDraft.method) === methodTab
        ? editedDraft
        : changeMethod(editedDraft, methodTab, rules);
    const selection = toSelection(draft, rules);
    return { draft, selection, count: countCombinations(selection, betType) };
  }, [editedDraft, methodTab, rules, betType]);

  // Without initialUnitStakeYen, the default is enteredStakeYen / count, if that is a valid stake.
  const defaultUnitStakeYen =
    initialUnitStakeYen ??
    calculateUnitStake(enteredStakeYen ?? 0, Math.max(count, 1)) ??
    STAKE_LIMITS.min;
  const unitStakeText = editedUnitStakeText ?? formatInteger(defaultUnitStakeYen);
  const unitStakeLimits = getUnitStakeLimits(count);

  return {
    draft,
    setDraft: setEditedDraft,
    methodTab,
    setMethodTab,
    selection,
    count,
    isEmpty: listNumbers(selection).length === 0,
    isComplete: isSelectionComplete(selection, rules),
    hasChanges:
      JSON.stringify(editedDraft) !== JSON.stringify(initialDraft) || editedUnitStakeText !== null,
    unitStakeText,
    isUnitStakeDefault: editedUnitStakeText === null,
    setUnitStakeText,
    unitStakeLimits,
    unitStake: parseAmount(unitStakeText, unitStakeLimits),
  };
}

export type HorsesEditor = ReturnType<typeof useHorsesEditor>;
