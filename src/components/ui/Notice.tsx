import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Toast } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Card } from './Card';
import { TextButton } from './TextButton';

const TONE_STYLES = {
  success: { ToneIcon: IconCircleCheck, color: colors.profit },
  info: { ToneIcon: IconInfoCircle, color: colors.info },
  error: { ToneIcon: IconAlertCircle, color: colors.loss },
};

interface NoticeProps extends Toast {
  style?: StyleProp<ViewStyle>;
}

/** A one-line status with an optional action. A screen reader announces it when it appears. */
export function Notice({ message, tone, action, style }: NoticeProps) {
  const { ToneIcon, color } = TONE_STYLES[tone];
  useAnnouncement(message);

  return (
    <Card style={[styles.notice, style]}>
      <ToneIcon size={20} color={color} />
      <AppText role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
  },
  message: { flex: 1, paddingVertical: spacing.gap },
});
