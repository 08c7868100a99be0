import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { scaleLinear } from 'victory-vendor/d3-scale';

import { colors } from '@/constants/theme';
import type { ProfitShape } from '@/domain/charts/profitLayout';

const LINE_WIDTH = 2;
const MAX_AREA_OPACITY = 0.34;
const MIN_AREA_OPACITY = 0.03;
const VERTICAL_GRADIENT = { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0 } as const;

/** Returns where the line changes colour. A line that is on one side of zero has one colour. */
function getColorBoundaryY({ topY, zeroY, bottomY }: ProfitShape): number {
  const gainOffset = topY < zeroY ? LINE_WIDTH : 0;
  const lossOffset = bottomY > zeroY ? LINE_WIDTH : 0;
  return zeroY + gainOffset - lossOffset;
}

/** The cumulative profit as one line over one area, green above zero and red below. */
export function ProfitLine({ shape }: { shape: ProfitShape }) {
  const { linePath, areaPath, topY, zeroY, bottomY } = shape;
  const lineGradientId = useId();
  const areaGradientId = useId();
  const zeroOffset = scaleLinear([topY, bottomY], [0, 1])(zeroY);
  const boundaryY = getColorBoundaryY(shape);

  return (
    <>
      <Defs>
        <LinearGradient
          id={lineGradientId}
          {...VERTICAL_GRADIENT}
          y1={boundaryY - 0.5}
          y2={boundaryY + 0.5}
        >
          <Stop offset={0} stopColor={colors.profit} />
          <Stop offset={1} stopColor={colors.loss} />
        </LinearGradient>
        <LinearGradient id={areaGradientId} {...VERTICAL_GRADIENT} y1={topY} y2={bottomY}>
          <Stop offset={0} stopColor={colors.profit} stopOpacity={MAX_AREA_OPACITY} />
          <Stop offset={zeroOffset} stopColor={colors.profit} stopOpacity={MIN_AREA_OPACITY} />
          <Stop offset={zeroOffset} stopColor={colors.loss} stopOpacity={MIN_AREA_OPACITY} />
          <Stop offset={1} stopColor={colors.loss} stopOpacity={MAX_AREA_OPACITY} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${areaGradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={`url(#${lineGradientId})`}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
