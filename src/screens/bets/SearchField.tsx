import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/ui/useBackButton';

/** Keeps fast typing from queueing one scan of the history for each key. */
const DEBOUNCE_MS = 120;
/** Each word adds a condition, and SQLite limits the depth of an expression. */
const MAX_TEXT_LENGTH = 100;

interface SearchFieldProps {
  onSearch: (searchText: string) => void;
  onClose: () => void;
}

export function SearchField({ onSearch, onClose }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const submitSearch = useEffectEvent(onSearch);
  useBackButton(onClose);

  useEffect(() => {
    const timer = setTimeout(() => submitSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <>
      <View style={styles.field}>
        <IconSearch size={18} color={colors.secondaryText} />
        <AppTextInput
          role="searchbox"
          aria-label={t('bets.search.placeholder')}
          placeholder={t('bets.search.placeholder')}
          variant="largeBody"
          value={text}
          onChangeText={setText}
          maxLength={MAX_TEXT_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <IconButton icon={IconX} label={t('bets.search.close')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
});
