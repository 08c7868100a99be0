import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { FigureRow } from './FigureRow';

export function FigureCard({ figures }: ComponentProps<typeof FigureRow>) {
  return (
    <Card style={styles.card}>
      <FigureRow figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
});
