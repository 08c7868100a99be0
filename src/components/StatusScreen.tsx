import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';
import { TabHeader } from './ui/TabHeader';
import { Wordmark } from './Wordmark';

/** A state that replaces the whole app until the user acts on it. Its children are the actions. */
export function StatusScreen(emptyStateProps: ComponentProps<typeof EmptyState>) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;
  useAnnouncement(emptyStateProps.title);

  return (
    <Screen>
      <TabHeader title={<Wordmark fontSize={15} />} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
});
