import { memo, useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, getProfitColor } from '@/constants/theme';
import type { GroupTotals } from '@/database/totalsQueries';
import {
  type Bubble,
  type BubbleLayout,
  createBubbleLayout,
  findTappedBubbleGroup,
} from '@/domain/charts/bubbleLayout';
import type { Size } from '@/domain/charts/geometry';
import { BREAK_EVEN_RATE, isAboveRateAxis } from '@/domain/charts/rateAxis';
import { createTrianglesPath } from '@/domain/charts/svgPaths';
import { getRacecourse } from '@/domain/masterData';
import { calculateProfit } from '@/domain/totals';
import { useLanguage } from '@/hooks/app/useLanguage';

import { ChartLabel } from './ChartLabel';
import { ChartTouchArea } from './ChartTouchArea';
import { PlotAxes } from './PlotAxes';
import type { Selection } from './useSelection';

type CourseTotals = GroupTotals<'course'>;

interface BubbleChartProps {
  size: Size;
  courses: readonly CourseTotals[];
  selection: Selection<CourseTotals>;
}

interface CourseBubbleProps {
  bubble: Bubble<CourseTotals>;
  isSelected: boolean;
}

const AxesLayer = memo(function AxesLayer({ plot, bubbles }: BubbleLayout<CourseTotals>) {
  const labelBoxes = bubbles.flatMap(({ labelBox }) => labelBox ?? []);

  return (
    <Svg {...plot.size}>
      <PlotAxes plot={plot} breakEvenValue={BREAK_EVEN_RATE} labelBoxes={labelBoxes} />
    </Svg>
  );
});

const CourseBubble = memo(function CourseBubble({ bubble, isSelected }: CourseBubbleProps) {
  const { group, label, labelBox } = bubble;
  const color = getProfitColor(calculateProfit(group));

  return (
    <>
      <Circle
        cx={bubble.x}
        cy={bubble.y}
        r={bubble.radius}
        fill={color}
        fillOpacity={isSelected ? 0.5 : 0.28}
        stroke={isSelected ? colors.selected : color}
        strokeWidth={isSelected ? 2 : 1.5}
      />
      {isAboveRateAxis(group) && (
        <Path d={createTrianglesPath([bubble])} fill={isSelected ? colors.selected : color} />
      )}
      {labelBox && (
        <ChartLabel
          x={(labelBox.left + labelBox.right) / 2}
          y={(labelBox.top + labelBox.bottom) / 2}
          text={label}
          isEmphasized={isSelected}
        />
      )}
    </>
  );
});

export function BubbleChart({ size, courses, selection }: BubbleChartProps) {
  const language = useLanguage();
  const { plot, bubbles } = useMemo(
    () =>
      createBubbleLayout(courses, size, ({ courseId }) => getRacecourse(courseId).name[language]),
    [courses, size, language],
  );

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<AxesLayer plot={plot} bubbles={bubbles} />}
      onTouch={(target) => selection.selectItem(findTappedBubbleGroup(bubbles, target))}
    >
      {bubbles.map((bubble) => (
        <CourseBubble
          key={bubble.group.courseId}
          bubble={bubble}
          isSelected={bubble.group.courseId === selection.item.courseId}
        />
      ))}
    </ChartTouchArea>
  );
}
