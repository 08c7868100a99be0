import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/DiscardSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { joinDetails } from '@/components/ui/joinDetails';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import type { ChosenHorses } from '@/domain/betForm/betFormInput';
import { formatRaceLabel } from '@/domain/raceLabels';
import { TICKET_RULES } from '@/domain/selection/selection';
import { createEmptyDraft } from '@/domain/selection/selectionDraft';
import { getMaxNumber } from '@/domain/selection/selectionNumbers';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import type { RootScreenProps } from '@/navigation/routes';

import { CombinationList } from './CombinationList';
import { HorsesFooter } from './HorsesFooter';
import { NumberGroups } from './NumberGroups';
import { useHorsesEditor } from './useHorsesEditor';

export function HorsesScreen({ navigation, route: { params } }: RootScreenProps<'Horses'>) {
  const { race, betType } = params;
  const rules = TICKET_RULES[betType];
  if (rules === null) {
    throw new Error(`betType "${betType}" has no number grid`);
  }
  const { t } = useTranslation();
  const language = useLanguage();
  const editor = useHorsesEditor(params, rules);
  const discardGuard = useDiscardGuard(editor.hasChanges);
  const methods = rules.methods.filter((method) => method !== 'multi');
  const [firstGroup = [], secondGroup = []] = editor.draft.groups;
  const hasSameBracketPair =
    rules.usesBrackets && firstGroup.some((number) => secondGroup.includes(number));

  function submitHorses(chosenHorses: ChosenHorses) {
    discardGuard.disableGuard();
    navigation.popTo('BetForm', { race, chosenHorses }, { merge: true });
  }

  const header = (
    <ScreenHeader
      title={t(rules.usesBrackets ? 'horses.bracketsTitle' : 'horses.title')}
      subtitle={joinDetails([formatRaceLabel(race, language), t(`common.betTypes.${betType}`)])}
      onBack={() => navigation.goBack()}
      trailing={
        <TextButton
          label={t('horses.clear')}
          onPress={() => editor.setDraft(createEmptyDraft(editor.methodTab, rules))}
        />
      }
    />
  );

  return (
    <>
      <FormScreen
        header={header}
        footer={
          <HorsesFooter editor={editor} params={params} rules={rules} onChoose={submitHorses} />
        }
      >
        {methods.length > 1 && (
          <SegmentedControl
            label={t('horses.method')}
            values={methods}
            selectedValue={editor.methodTab}
            getLabel={(method) => t(`common.methods.${method}`)}
            onSelect={editor.setMethodTab}
          />
        )}
        <NumberGroups
          draft={editor.draft}
          rules={rules}
          maxNumber={getMaxNumber(race.courseId, params.selection, rules)}
          onChange={editor.setDraft}
        />
        {editor.draft.method === 'single' && rules.positionCount > 1 && (
          <CombinationList editor={editor} betType={betType} rules={rules} />
        )}
        {hasSameBracketPair && <Notice tone="info" message={t('horses.sameBracketHint')} />}
      </FormScreen>
      <DiscardSheet guard={discardGuard} />
    </>
  );
}
