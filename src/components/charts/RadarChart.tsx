import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { VictoryArea, VictoryScatter } from 'victory-native';

import { colors } from '@/constants/theme';
import type { GroupTotals } from '@/database/totalsQueries';
import type { Size } from '@/domain/charts/geometry';
import {
  createRadarLayout,
  findTappedGroup,
  getPolarPoint,
  type RadarLayout,
  type RadarMetric,
  type Spoke,
} from '@/domain/charts/radarLayout';
import { createLinePath } from '@/domain/charts/svgPaths';

import { ChartLabel } from './ChartLabel';
import { ChartTouchArea } from './ChartTouchArea';
import { PointMarker } from './PointMarker';
import { getPolarProps, RadarGrid, RingLabels } from './RadarGrid';
import type { PointSelection } from './usePointSelection';

interface RadarChartProps {
  size: Size;
  betTypes: readonly GroupTotals<'betType'>[];
  selection: PointSelection<GroupTotals<'betType'>>;
}

interface SeriesProps {
  layout: RadarLayout<unknown>;
  metric: RadarMetric;
}

export const RADAR_COLORS = { returnRate: colors.accent, hitRate: colors.info };

/** In drawing order. */
const METRICS: RadarMetric[] = ['hitRate', 'returnRate'];
const MIN_AREA_SPOKE_COUNT = 3;
const BAR_STROKES = {
  hitRate: { strokeWidth: 16, strokeOpacity: 0.3 },
  returnRate: { strokeWidth: 4 },
};

function isCapped(spoke: Spoke<unknown>, metric: RadarMetric): boolean {
  return metric === 'returnRate' && spoke.isCapped;
}

function RadarArea({ layout, metric }: SeriesProps) {
  const color = RADAR_COLORS[metric];

  return (
    <VictoryArea
      {...getPolarProps(layout)}
      data={layout.spokes.map(({ angle, fractions }) => ({ x: angle, y: fractions[metric] }))}
      groupComponent={<G />}
      style={{
        data: {
          fill: color,
          fillOpacity: 0.2,
          stroke: color,
          strokeWidth: 2,
          strokeLinejoin: 'round',
        },
      }}
    />
  );
}

/** One or two points enclose no area, so each is drawn as a bar from the centre. */
function RadarBars({ layout: { outerRing, spokes }, metric }: SeriesProps) {
  const points = spokes.map(({ angle, fractions }) =>
    getPolarPoint(outerRing, angle, fractions[metric]),
  );

  return (
    <Path
      d={createLinePath([outerRing, ...points])}
      fill="none"
      stroke={RADAR_COLORS[metric]}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...BAR_STROKES[metric]}
    />
  );
}

function RadarDots({ layout, metric }: SeriesProps) {
  const dots = layout.spokes.map((spoke) => ({
    x: spoke.angle,
    y: spoke.fractions[metric],
    ...(isCapped(spoke, metric) ? { symbol: 'triangleUp', size: 5.5 } : { size: 3.5 }),
  }));

  return (
    <VictoryScatter
      {...getPolarProps(layout)}
      data={dots}
      style={{ data: { fill: RADAR_COLORS[metric] } }}
    />
  );
}

const RadarLayer = memo(function RadarLayer({ layout }: { layout: RadarLayout<unknown> }) {
  const Series = layout.spokes.length >= MIN_AREA_SPOKE_COUNT ? RadarArea : RadarBars;

  return (
    <Svg {...layout.size}>
      <RadarGrid layout={layout} />
      {METRICS.map((metric) => (
        <Series key={metric} layout={layout} metric={metric} />
      ))}
      <RingLabels layout={layout} color={RADAR_COLORS.returnRate} />
      {METRICS.map((metric) => (
        <RadarDots key={metric} layout={layout} metric={metric} />
      ))}
    </Svg>
  );
});

export function RadarChart({ size, betTypes, selection }: RadarChartProps) {
  const { t } = useTranslation();
  const layout = useMemo(
    () => createRadarLayout(betTypes, size, ({ betType }) => t(`common.betTypes.${betType}`)),
    [betTypes, size, t],
  );
  const selectedSpoke = layout.spokes.find(({ group }) => group === selection.item);

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<RadarLayer layout={layout} />}
      onTouch={(target) => selection.selectItem(findTappedGroup(layout, target))}
    >
      {layout.spokes.flatMap((spoke) =>
        spoke.labelLines.map((line) => (
          <ChartLabel
            key={`${spoke.group.betType}/${line.text}`}
            {...line}
            textAnchor={spoke.labelAnchor}
            isEmphasized={spoke === selectedSpoke}
          />
        )),
      )}
      {selectedSpoke &&
        METRICS.map((metric) => (
          <PointMarker
            key={metric}
            point={getPolarPoint(
              layout.outerRing,
              selectedSpoke.angle,
              selectedSpoke.fractions[metric],
            )}
            color={RADAR_COLORS[metric]}
            isCapped={isCapped(selectedSpoke, metric)}
          />
        ))}
    </ChartTouchArea>
  );
}
