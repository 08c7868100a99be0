import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts. The second tap of a double tap would otherwise press
 * the control that has just appeared at the same position. A new key starts it again.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // View flattening would remove a view that draws nothing.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
