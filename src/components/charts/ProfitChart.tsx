import { memo, useMemo } from 'react';
import Svg, { Line } from 'react-native-svg';

import { colors, getProfitColor } from '@/constants/theme';
import type { ProfitDay, ProfitSeries } from '@/domain/analysis/profitSeries';
import type { Size } from '@/domain/charts/geometry';
import type { Plot } from '@/domain/charts/plot';
import {
  createProfitPlot,
  createProfitShape,
  findNearestDay,
  getDayPoint,
} from '@/domain/charts/profitLayout';
import { useLanguage } from '@/hooks/app/useLanguage';

import { ChartTouchArea } from './ChartTouchArea';
import { PlotAxes } from './PlotAxes';
import { PointMarker } from './PointMarker';
import { ProfitLine } from './ProfitLine';
import type { Selection } from './useSelection';

interface ProfitChartProps {
  size: Size;
  series: ProfitSeries;
  selection: Selection<ProfitDay>;
}

const ProfitLayer = memo(function ProfitLayer({
  plot,
  series,
}: {
  plot: Plot;
  series: ProfitSeries;
}) {
  return (
    <Svg {...plot.size}>
      <PlotAxes plot={plot} breakEvenValue={0} />
      <ProfitLine shape={createProfitShape(plot, series)} />
    </Svg>
  );
});

export function ProfitChart({ size, series, selection }: ProfitChartProps) {
  const language = useLanguage();
  const plot = useMemo(() => createProfitPlot(series, size, language), [series, size, language]);
  const point = getDayPoint(plot, selection.item);

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<ProfitLayer plot={plot} series={series} />}
      onTouch={(target) => selection.selectItem(findNearestDay(plot, series.days, target))}
      isDraggable
    >
      <Line
        x1={point.x}
        x2={point.x}
        y1={plot.box.top}
        y2={plot.box.bottom}
        stroke={colors.placeholderText}
      />
      <PointMarker point={point} color={getProfitColor(selection.item.cumulativeProfitYen)} />
    </ChartTouchArea>
  );
}
