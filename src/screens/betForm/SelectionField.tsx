import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { FieldAction } from '@/components/ui/FieldAction';
import { TextField } from '@/components/ui/TextField';
import { type BetFormInput, getSelection, NO_SELECTION } from '@/domain/betForm/betFormInput';
import type { Race } from '@/domain/race';
import { MAX_SELECTION_TEXT_LENGTH, TICKET_RULES } from '@/domain/selection/selection';
import { parseYen } from '@/domain/validation';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

import { HorsesRow } from './HorsesRow';
import { useBetField, useUpdateFields } from './useBetFields';

/** The ticket's horses: a row that opens the number grid, or a text field for a text selection. */
export function SelectionField({ race }: { race: Race }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { getValues } = useFormContext<BetFormInput>();
  const updateFields = useUpdateFields();
  const { fieldRef, value: enteredSelection, errorReason } = useBetField('enteredSelection');
  const betType = useBetField('betType').value;
  const selection = getSelection({ enteredSelection, betType });
  const horses = selection?.method === 'text' ? null : selection;
  const rules = TICKET_RULES[betType];

  function openHorses() {
    const { stakeText, unitStakeYen, isStakeCarriedOver } = getValues();
    const stakeYen = parseYen(stakeText);
    const isStakeEntered = unitStakeYen === null && !isStakeCarriedOver;
    navigation.navigate('Horses', {
      race,
      betType,
      selection: horses,
      unitStakeYen,
      enteredStakeYen: isStakeEntered ? stakeYen : null,
    });
  }

  if (rules === null || selection?.method === 'text') {
    return (
      <TextField
        ref={fieldRef}
        label={t('betForm.horses.textLabel')}
        action={rules && <FieldAction label={t('betForm.horses.useGrid')} onPress={openHorses} />}
        placeholder={t('betForm.horses.textPlaceholder')}
        value={selection?.method === 'text' ? selection.text : ''}
        onChangeText={(text) =>
          updateFields({
            enteredSelection: { selection: { method: 'text', text }, betType },
            unitStakeYen: null,
          })
        }
        errorMessage={errorReason && t('entry.errors.tooLong', { max: MAX_SELECTION_TEXT_LENGTH })}
        textVariant="body"
        multiline
      />
    );
  }

  const label = t(rules.usesBrackets ? 'horses.bracketsTitle' : 'horses.title');
  return (
    <Field
      ref={fieldRef}
      label={label}
      isCompact
      errorMessage={errorReason && t('betForm.horses.incompleteError')}
    >
      <HorsesRow
        label={label}
        selection={horses}
        betType={betType}
        isInvalid={errorReason !== undefined}
        onPress={openHorses}
        onClear={() => updateFields(NO_SELECTION)}
      />
    </Field>
  );
}
