import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive segments look like a single ListCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <Card style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider isInset />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { padding: 0, overflow: 'hidden' },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
