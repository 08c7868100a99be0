import IconKeyboardHide from '@tabler/icons-react-native/IconKeyboardHide';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer: ReactNode;
}

/** A scrolling form. The footer moves above the keyboard, and the focused field above both. */
export function FormScreen({ header, footer, children }: FormScreenProps) {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, isKeyboardVisible && styles.opaqueFooter]}
        >
          <View style={styles.actions}>{footer}</View>
          {/* The iOS number pad has no return key. */}
          {isKeyboardVisible && (
            <IconButton
              label={t('common.actions.hideKeyboard')}
              icon={IconKeyboardHide}
              onPress={() => Keyboard.dismiss()}
            />
          )}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.card, paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
  footer: { flexDirection: 'row', alignItems: 'center' },
  opaqueFooter: { backgroundColor: colors.sheet },
  actions: { flex: 1, gap: spacing.sm },
});
