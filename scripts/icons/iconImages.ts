import { colors, gradients } from '@/constants/theme';

export const ICON_SIZE_PX = 1024;

/** The right half of the horseshoe, around the origin. The left half is its mirror image. */
const HALF_PATH =
  'M0-282C162-282 268-160 268-6C268 84 234 158 198 212L244 238L212 288L104 238' +
  'C96 234 94 226 98 218C130 156 164 84 164-6C164-104 98-172 0-172Z';

const NAIL_HOLES = [
  { x: 118, y: -192 },
  { x: 202, y: -86 },
  { x: 212, y: 48 },
];

/** Draws the horseshoe at the centre. At scale 1 it fits a circle of 73% of the icon's width. */
function drawHorseshoe(color: string, scale: number): string {
  const holes = NAIL_HOLES.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="19" />`).join('');
  const half = `<path d="${HALF_PATH}" fill="white" stroke="white" stroke-width="22" stroke-linejoin="round" />${holes}`;
  return `
    <mask id="horseshoe">
      <g transform="translate(${ICON_SIZE_PX / 2} ${ICON_SIZE_PX / 2}) scale(${scale})">
        ${half}<g transform="scale(-1 1)">${half}</g>
      </g>
    </mask>
    <rect width="100%" height="100%" fill="${color}" mask="url(#horseshoe)" />`;
}

function drawBackground(): string {
  const stops = gradients.screen.colors.map(
    (color, index) =>
      `<stop offset="${gradients.screen.locations[index]}" stop-color="${color}" />`,
  );
  return `
    <linearGradient id="background" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#background)" />`;
}

/** Android may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.7;

/** The SVG content of each file in assets/images. */
export const ICON_IMAGES = {
  'icon.png': drawBackground() + drawHorseshoe(colors.accent, 1.08),
  'adaptive-background.png': drawBackground(),
  'adaptive-foreground.png': drawHorseshoe(colors.accent, ADAPTIVE_SCALE),
  'adaptive-monochrome.png': drawHorseshoe(colors.text, ADAPTIVE_SCALE),
  'splash.png': drawHorseshoe(colors.accent, 1),
};
