import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { Toast } from '@/hooks/ui/useToast';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

const TONE_STYLES = {
  success: { ToneIcon: IconCircleCheck, color: colors.profit },
  info: { ToneIcon: IconInfoCircle, color: colors.info },
  error: { ToneIcon: IconAlertCircle, color: colors.loss },
};

interface NoticeProps extends Toast {
  onClose?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A one-line status with an optional action. A screen reader announces it when it appears. */
export function Notice({ message, tone, action, onClose, style }: NoticeProps) {
  const { t } = useTranslation();
  const { ToneIcon, color } = TONE_STYLES[tone];
  useAnnouncement(
    action ? t('common.messageWithAction', { message, action: action.label }) : message,
  );

  return (
    <Card style={[styles.notice, style]}>
      <ToneIcon size={20} color={color} />
      <AppText role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
      {onClose && (
        <View style={styles.closeButton}>
          <IconButton
            variant="plain"
            icon={IconX}
            label={t('common.actions.dismiss')}
            onPress={onClose}
          />
        </View>
      )}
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
  closeButton: { marginLeft: -spacing.sm, marginRight: -spacing.gap },
});
