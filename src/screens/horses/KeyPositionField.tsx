import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listKeyPositionOptions } from '@/domain/selection/draftEdits';
import type { TicketRules } from '@/domain/selection/selection';
import type { SelectionDraft } from '@/domain/selection/selectionDraft';

import { useFinishText } from './useFinishText';

interface KeyPositionFieldProps {
  draft: SelectionDraft;
  rules: TicketRules;
  onChange: (draft: SelectionDraft) => void;
}

/** Sets keyPositions of an ordered wheel, or the method `multi`, which covers every position. */
export function KeyPositionField({ draft, rules, onChange }: KeyPositionFieldProps) {
  const { t } = useTranslation();
  const getFinishText = useFinishText();
  const label = t('horses.keyPositions');
  const positionOptions = listKeyPositionOptions(draft.keyPositions.length, rules);
  const selectedPositions = positionOptions.find(
    (positions) => positions.join() === draft.keyPositions.join(),
  );

  return (
    <Field label={label} hint={t('horses.multiHint')}>
      <SegmentedControl<number[] | 'multi'>
        label={label}
        values={[...positionOptions, 'multi']}
        selectedValue={draft.method === 'multi' ? 'multi' : selectedPositions}
        getLabel={(option) =>
          option === 'multi'
            ? t('common.methods.multi')
            : option.map(getFinishText).join(t('horses.positionSeparator'))
        }
        onSelect={(option) =>
          onChange(
            option === 'multi'
              ? { ...draft, method: 'multi' }
              : { ...draft, method: 'wheel', keyPositions: option },
          )
        }
      />
    </Field>
  );
}
