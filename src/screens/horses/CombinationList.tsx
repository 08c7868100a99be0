import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { BetType } from '@/domain/bet';
import { removeListedCombination, startNextCombination } from '@/domain/selection/draftEdits';
import type { TicketRules } from '@/domain/selection/selection';
import { createSingles } from '@/domain/selection/selectionNumbers';
import { useSelectionText } from '@/hooks/ui/useSelectionText';

import type { HorsesEditor } from './useHorsesEditor';

interface CombinationListProps {
  editor: HorsesEditor;
  betType: BetType;
  rules: TicketRules;
}

/** The earlier combinations of a list of singles, and the button that starts one more. */
export function CombinationList({
  editor: { draft, setDraft },
  betType,
  rules,
}: CombinationListProps) {
  const { t } = useTranslation();
  const getSelectionText = useSelectionText();
  const isCombinationComplete = draft.groups.flat().length === rules.positionCount;

  if (draft.listedCombinations.length === 0 && !isCombinationComplete) {
    return null;
  }

  return (
    <View style={styles.chips}>
      {draft.listedCombinations.map((numbers, index) => {
        const text = getSelectionText(createSingles([numbers], rules), betType);
        return (
          <Chip
            key={index}
            label={text}
            accessibilityLabel={t('horses.removeCombination', { combination: text })}
            trailingIcon={IconX}
            onPress={() => setDraft(removeListedCombination(draft, index))}
          />
        );
      })}
      {isCombinationComplete && (
        <Chip
          label={t('horses.addCombination')}
          leadingIcon={IconPlus}
          onPress={() => setDraft(startNextCombination(draft, rules))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
