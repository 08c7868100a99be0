import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmButton: ButtonProps;
  /** Defaults to Cancel, which calls onClose. */
  secondaryButton?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function ConfirmSheet({
  message,
  confirmButton,
  secondaryButton,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const cancelButton = { label: t('common.actions.cancel'), onPress: sheetProps.onClose };

  return (
    <Sheet {...sheetProps}>
      <AppText color={colors.secondaryText} style={styles.message}>
        {message}
      </AppText>
      <Button {...confirmButton} />
      <Button variant="secondary" {...(secondaryButton ?? cancelButton)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
