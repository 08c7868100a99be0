import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ImportStatusProps extends ComponentProps<typeof EmptyState> {
  /** Shown below the card. */
  details?: ReactNode;
}

/** A status card in a scroll view. A screen reader announces its title. */
export function ImportStatus({ details, ...cardProps }: ImportStatusProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;
  useAnnouncement(cardProps.title);

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <EmptyState {...cardProps} />
      {details}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
