import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '@/constants/theme';

import { SheetPanel } from './SheetPanel';
import { Touchable } from './Touchable';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Called on a backdrop press, a downward drag and Android's back button. */
  onClose: () => void;
  /** Stays visible below the children, which scroll. */
  footer?: ReactNode;
}

/** A modal bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const minBackdropHeight = useSafeAreaInsets().top + sizes.touchTarget;

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* A Modal is a separate native root on Android, so its gestures need their own root view. */}
      <GestureHandlerRootView style={[styles.overlay, !isOpen && styles.closing]}>
        <Touchable
          label={t('common.actions.close')}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: minBackdropHeight }]}
        />
        <SheetPanel title={title} onClose={onClose} footer={footer}>
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  // The content stays mounted while the Modal fades out, and must not receive touches then.
  closing: { pointerEvents: 'none' },
  backdrop: { flexGrow: 1 },
});
