import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface ImportStatusProps extends ComponentProps<typeof EmptyState> {
  /** Shown below the card. */
  details?: ReactNode;
  /** Shown at the bottom of the screen, like the buttons of the preview. */
  buttons?: ReactNode;
}

/** A status card in a scroll view. A screen reader announces its title. */
export function ImportStatus({ details, buttons, ...cardProps }: ImportStatusProps) {
  useAnnouncement(cardProps.title);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...cardProps} />
        {details}
      </ScrollView>
      <ScreenFooter>{buttons}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
