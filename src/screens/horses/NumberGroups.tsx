import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { toggleNumber } from '@/domain/selection/draftEdits';
import type { TicketRules } from '@/domain/selection/selection';
import {
  type GroupRules,
  listGroupRules,
  type SelectionDraft,
} from '@/domain/selection/selectionDraft';

import { KeyPositionField } from './KeyPositionField';
import { NumberGrid } from './NumberGrid';
import { useFinishText } from './useFinishText';

interface NumberGroupsProps {
  draft: SelectionDraft;
  rules: TicketRules;
  maxNumber: number;
  onChange: (draft: SelectionDraft) => void;
}

const COLUMN_KEYS = ['position1', 'position2', 'position3'] as const;

/** One number grid for each group of draft. */
export function NumberGroups({ draft, rules, maxNumber, onChange }: NumberGroupsProps) {
  const { t } = useTranslation();
  const getFinishText = useFinishText();
  const numberKind = rules.usesBrackets ? 'brackets' : 'horses';
  const [keys = []] = draft.groups;

  function getGroupLabel({ role, maxCount }: GroupRules, groupIndex: number): string {
    if (role === 'position') {
      return rules.isOrdered
        ? getFinishText(groupIndex + 1)
        : t(`horses.groups.${numberKind}.${COLUMN_KEYS[groupIndex] ?? 'all'}`);
    }
    return t(`horses.groups.${numberKind}.${role === 'keys' && maxCount === 1 ? 'key' : role}`);
  }

  /** With two keys, the order in which they were chosen decides their positions. */
  function getKeyCaption(number: number): string | undefined {
    const position = draft.keyPositions[keys.indexOf(number)];
    return position && draft.method === 'wheel' ? getFinishText(position) : undefined;
  }

  return listGroupRules(draft.method, rules).map((groupRules, groupIndex) => {
    const label = getGroupLabel(groupRules, groupIndex);
    const numbers = draft.groups[groupIndex] ?? [];
    const hasPositions = groupRules.role === 'keys' && rules.isOrdered;
    const countKey = rules.usesBrackets ? 'selectedBracketCount' : 'selectedHorseCount';
    return (
      <Fragment key={groupIndex}>
        <Field label={label} hint={t(`horses.${countKey}`, { count: numbers.length })}>
          <NumberGrid
            label={label}
            maxNumber={maxNumber}
            isBracketGrid={rules.usesBrackets}
            selectedNumbers={numbers}
            disabledNumbers={groupRules.role === 'partners' && !rules.usesBrackets ? keys : []}
            getCaption={hasPositions ? getKeyCaption : undefined}
            onToggle={(number) => onChange(toggleNumber(draft, groupIndex, number, rules))}
          />
        </Field>
        {hasPositions && <KeyPositionField draft={draft} rules={rules} onChange={onChange} />}
      </Fragment>
    );
  });
}
