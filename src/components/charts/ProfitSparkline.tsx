import { memo } from 'react';
import Svg from 'react-native-svg';

import { getProfitColor } from '@/constants/theme';
import { createProfitSeries, type DatedTotals } from '@/domain/analysis/profitSeries';
import { createSparklineShape } from '@/domain/charts/profitLayout';

import { ChartFrame } from './ChartFrame';
import { PointMarker } from './PointMarker';
import { ProfitLine } from './ProfitLine';

const SPARKLINE_HEIGHT = 68;

/** The cumulative profit without axes. Screen readers skip it: the figure above it is its result. */
export const ProfitSparkline = memo(function ProfitSparkline({
  dailyTotals,
}: {
  dailyTotals: readonly DatedTotals[];
}) {
  const series = createProfitSeries(dailyTotals);
  if (!series) {
    return null;
  }

  return (
    <ChartFrame aria-hidden height={SPARKLINE_HEIGHT}>
      {(size) => {
        const shape = createSparklineShape(series, size);
        return (
          <Svg {...size}>
            <ProfitLine shape={shape} />
            <PointMarker
              point={shape.endPoint}
              color={getProfitColor(series.lastDay.cumulativeProfitYen)}
            />
          </Svg>
        );
      }}
    </ChartFrame>
  );
});
