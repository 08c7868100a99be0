import IconKeyboardHide from '@tabler/icons-react-native/IconKeyboardHide';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { FormScrollContext } from './FormScrollContext';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

/** The distance from the caret to the footer. It fits the field's error or its first shortcuts. */
const CARET_CLEARANCE = 72;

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
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsRef = useRef<View>(null);

  function scrollToField(fieldView: View) {
    if (fieldsRef.current) {
      // An animation would compete with the scrolling that follows the keyboard.
      fieldView.measureLayout(fieldsRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y, animated: false }),
      );
    }
  }

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottomInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        // keyboardDismissMode can also react to a scroll caused by layout, as when an error clears.
        onScrollBeginDrag={() => Keyboard.dismiss()}
      >
        <View ref={fieldsRef} style={styles.fields}>
          <FormScrollContext value={scrollToField}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, isKeyboardVisible && styles.opaqueFooter]}
        >
          <View style={styles.actions}>{footer}</View>
          {/* No key on the numeric keyboard of iOS dismisses it. */}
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
  fields: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
  footer: { flexDirection: 'row', alignItems: 'center' },
  opaqueFooter: { backgroundColor: colors.sheet },
  actions: { flex: 1, gap: spacing.sm },
});
