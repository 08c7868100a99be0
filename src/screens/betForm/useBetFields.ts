import { useController, useFormContext, type UseFormReturn } from 'react-hook-form';

import { type BetFormInput, NEW_BET_INPUT } from '@/domain/betForm/betFormInput';
import type { BetFormOutput } from '@/domain/betForm/betFormSchema';

export type BetForm = UseFormReturn<BetFormInput, unknown, BetFormOutput>;

const FIELD_NAMES = Object.keys(NEW_BET_INPUT) as (keyof BetFormInput)[];

/** Sets several fields at once. An error can depend on other fields, so all are checked again. */
export function applyChanges(form: BetForm, changes: Partial<BetFormInput>): void {
  form.setValues(changes, { shouldDirty: true });
  if (FIELD_NAMES.some((name) => form.getFieldState(name).invalid)) {
    void form.trigger();
  }
}

export function useUpdateFields(): (changes: Partial<BetFormInput>) => void {
  const form = useFormContext<BetFormInput, unknown, BetFormOutput>();
  return (changes) => applyChanges(form, changes);
}

/** errorReason is the message of the field's issue in betFormSchema. */
export function useBetField<Name extends keyof BetFormInput>(name: Name) {
  const { field, fieldState } = useController<BetFormInput, Name>({ name });
  const { ref, value } = field;
  return { fieldRef: ref, value, errorReason: fieldState.error?.message };
}
