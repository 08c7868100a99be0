import { Dimensions } from 'react-native';

/**
 * Makes useWindowDimensions report fontScale. Call it before the first component subscribes.
 * In a browser, Dimensions.set throws, and each resize replaces the dimensions with a scale of 1.
 */
export function emulateFontScale(fontScale: number): void {
  function applyFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
