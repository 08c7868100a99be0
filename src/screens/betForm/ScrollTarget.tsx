import { type PropsWithChildren, use, useRef } from 'react';
import { View } from 'react-native';

import { FormScrollContext } from '@/components/ui/FormScrollContext';

/** Scrolls the form to children when they first appear, unless isEnabled is false at that time. */
export function ScrollTarget({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  const scrollToField = use(FormScrollContext);
  const viewRef = useRef<View>(null);
  const shouldScrollRef = useRef(isEnabled);

  function handleLayout() {
    if (shouldScrollRef.current && viewRef.current) {
      shouldScrollRef.current = false;
      scrollToField?.(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
