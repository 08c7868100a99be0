import { memo, useMemo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { colors, getProfitColor } from '@/constants/theme';
import type { ProfitDay, ProfitSeries } from '@/domain/analysis/profitSeries';
import type { Size } from '@/domain/charts/geometry';
import type { Plot } from '@/domain/charts/plot';
import {
  createPreviousLinePath,
  createProfitPlot,
  createProfitShape,
  findNearestDay,
  getDayPoint,
  getEndPoint,
} from '@/domain/charts/profitLayout';
import { useLanguage } from '@/hooks/app/useLanguage';

import { ChartTouchArea } from './ChartTouchArea';
import { PlotAxes } from './PlotAxes';
import { PointMarker } from './PointMarker';
import { ProfitLine } from './ProfitLine';

interface ProfitLines {
  series: ProfitSeries;
  previousSeries: ProfitSeries | null;
}

interface ProfitChartProps extends ProfitLines {
  size: Size;
  /** With no day selected, the end of the line is marked. */
  selectedDay: ProfitDay | undefined;
  onSelectDay: (day: ProfitDay | undefined) => void;
}

export const PREVIOUS_LINE_STROKE = { stroke: colors.placeholderText, strokeDasharray: '2 4' };

const ProfitLayer = memo(function ProfitLayer({
  plot,
  series,
  previousSeries,
}: ProfitLines & { plot: Plot }) {
  return (
    <Svg {...plot.size}>
      <PlotAxes plot={plot} breakEvenValue={0} />
      {previousSeries && (
        <Path
          d={createPreviousLinePath(plot, previousSeries)}
          fill="none"
          strokeWidth={2}
          strokeLinecap="round"
          {...PREVIOUS_LINE_STROKE}
        />
      )}
      <ProfitLine shape={createProfitShape(plot, series)} />
    </Svg>
  );
});

export function ProfitChart({
  size,
  series,
  previousSeries,
  selectedDay,
  onSelectDay,
}: ProfitChartProps) {
  const language = useLanguage();
  const plot = useMemo(
    () => createProfitPlot(series, previousSeries, size, language),
    [series, previousSeries, size, language],
  );
  const point = selectedDay ? getDayPoint(plot, selectedDay) : getEndPoint(plot, series);
  const { cumulativeProfitYen } = selectedDay ?? series.lastDay;

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<ProfitLayer plot={plot} series={series} previousSeries={previousSeries} />}
      onTouch={(target) => onSelectDay(findNearestDay(plot, series.days, target))}
      isDraggable
    >
      {selectedDay && (
        <Line
          x1={point.x}
          x2={point.x}
          y1={plot.box.top}
          y2={plot.box.bottom}
          stroke={colors.placeholderText}
        />
      )}
      <PointMarker point={point} color={getProfitColor(cumulativeProfitYen)} />
    </ChartTouchArea>
  );
}
