export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 14;

const FULL_WIDTH_PATTERN = /[%MWm\u3000-\u9fff]/;
const NARROW_PATTERN = /[ ,.fijlrt]/;

function estimateWidthInEm(character: string): number {
  if (FULL_WIDTH_PATTERN.test(character)) {
    return 1;
  }
  return NARROW_PATTERN.test(character) ? 0.38 : 0.64;
}

/** SVG text cannot be measured before it is drawn, so layouts use this slight overestimate. */
export function estimateLabelWidth(text: string): number {
  const widthInEm = [...text].reduce((sum, character) => sum + estimateWidthInEm(character), 0);
  return Math.ceil(widthInEm * LABEL_FONT_SIZE);
}
