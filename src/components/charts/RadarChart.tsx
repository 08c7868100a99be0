import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { GroupTotals } from '@/database/totalsQueries';
import type { Point, Size } from '@/domain/charts/geometry';
import {
  createRadarLayout,
  findTappedGroup,
  type RadarLayout,
  type Spoke,
} from '@/domain/charts/radarLayout';
import { createLinePath, createPolygonPath } from '@/domain/charts/svgPaths';

import { ChartLabel } from './ChartLabel';
import { ChartTouchArea } from './ChartTouchArea';
import { Dots } from './Dots';
import { PointMarker } from './PointMarker';
import { RadarGrid } from './RadarGrid';
import type { Selection } from './useSelection';

interface RadarChartProps {
  size: Size;
  betTypes: readonly GroupTotals<'betType'>[];
  selection: Selection<GroupTotals<'betType'>>;
}

export const RADAR_COLORS = { returnRate: colors.accent, hitRate: colors.info };

const DOT_DIAMETER = 7;

function RadarArea({ points, color }: { points: Point[]; color: string }) {
  return (
    <Path
      d={createPolygonPath(points)}
      fill={color}
      fillOpacity={0.2}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

/** One or two points enclose no area, so each is drawn as a bar from the centre. */
function SpokeBars({ layout: { outerRing, spokes } }: { layout: RadarLayout<unknown> }) {
  const hitRatePath = createLinePath([outerRing, ...spokes.map((spoke) => spoke.hitRatePoint)]);
  const returnRatePath = createLinePath([
    outerRing,
    ...spokes.map((spoke) => spoke.returnRatePoint),
  ]);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={hitRatePath} stroke={RADAR_COLORS.hitRate} strokeOpacity={0.3} strokeWidth={16} />
      <Path d={returnRatePath} stroke={RADAR_COLORS.returnRate} strokeWidth={4} />
    </G>
  );
}

const RadarLayer = memo(function RadarLayer({ layout }: { layout: RadarLayout<unknown> }) {
  const hitRatePoints = layout.spokes.map((spoke) => spoke.hitRatePoint);
  const returnRatePoints = layout.spokes.map((spoke) => spoke.returnRatePoint);

  return (
    <Svg {...layout.size}>
      <RadarGrid layout={layout} />
      {layout.isPolygon ? (
        <>
          <RadarArea points={hitRatePoints} color={RADAR_COLORS.hitRate} />
          <RadarArea points={returnRatePoints} color={RADAR_COLORS.returnRate} />
        </>
      ) : (
        <SpokeBars layout={layout} />
      )}
      <Dots points={hitRatePoints} color={RADAR_COLORS.hitRate} diameter={DOT_DIAMETER} />
      <Dots points={returnRatePoints} color={RADAR_COLORS.returnRate} diameter={DOT_DIAMETER} />
    </Svg>
  );
});

function SpokeOverlay({ spoke, isSelected }: { spoke: Spoke<unknown>; isSelected: boolean }) {
  return (
    <>
      {spoke.labelLines.map((line) => (
        <ChartLabel
          key={line.text}
          {...line}
          textAnchor={spoke.labelAnchor}
          isEmphasized={isSelected}
        />
      ))}
      {isSelected && <PointMarker point={spoke.hitRatePoint} color={RADAR_COLORS.hitRate} />}
      {isSelected && <PointMarker point={spoke.returnRatePoint} color={RADAR_COLORS.returnRate} />}
    </>
  );
}

export function RadarChart({ size, betTypes, selection }: RadarChartProps) {
  const { t } = useTranslation();
  const layout = useMemo(
    () => createRadarLayout(betTypes, size, ({ betType }) => t(`common.betTypes.${betType}`)),
    [betTypes, size, t],
  );

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<RadarLayer layout={layout} />}
      onTouch={(target) => selection.selectItem(findTappedGroup(layout.spokes, target))}
    >
      {layout.spokes.map((spoke) => (
        <SpokeOverlay
          key={spoke.group.betType}
          spoke={spoke}
          isSelected={spoke.group.betType === selection.item.betType}
        />
      ))}
    </ChartTouchArea>
  );
}
