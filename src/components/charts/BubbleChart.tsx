import { useMemo } from 'react';
import { Line, Path, Rect } from 'react-native-svg';
import { VictoryScatter } from 'victory-native';

import { colors, getProfitColor } from '@/constants/theme';
import type { GroupTotals } from '@/database/totalsQueries';
import type { Page } from '@/domain/analysis/pages';
import { type BubbleLayout, createBubbleLayout } from '@/domain/charts/bubbleLayout';
import type { Size } from '@/domain/charts/geometry';
import { findTappedColumn, getColumnWidth } from '@/domain/charts/plot';
import {
  BREAK_EVEN_RATE,
  getPlottedRate,
  isAboveRateCap,
  RATE_CAPS,
} from '@/domain/charts/rateAxis';
import { createTrianglesPath } from '@/domain/charts/svgPaths';
import { calculateProfit } from '@/domain/totals';
import { useAnalysisLabels } from '@/hooks/analysis/useAnalysisLabels';

import { AxesLayer } from './AxesLayer';
import { ChartTouchArea } from './ChartTouchArea';
import { ColumnLabels } from './ColumnLabels';
import type { PointSelection } from './usePointSelection';
import { getPlotProps } from './victoryParts';

type CourseTotals = GroupTotals<'course'>;

interface BubbleChartProps {
  size: Size;
  courses: readonly CourseTotals[];
  page: Page<CourseTotals>;
  selection: PointSelection<CourseTotals>;
}

interface BubblesProps {
  layout: BubbleLayout;
  courses: readonly CourseTotals[];
}

const MAX_HIGHLIGHT_WIDTH = 72;
/** The distance from the top of a capped bubble, or of the chart, to the centre of the mark. */
const CAP_MARK_OFFSET = 8;

/** A stem from the break-even line locates a bubble, however small its stake. */
function BubbleStems({ layout: { plot, scaleRadius }, courses }: BubblesProps) {
  const breakEvenY = plot.scaleY(BREAK_EVEN_RATE);

  return courses.map((course, index) => {
    const offsetY = plot.scaleY(getPlottedRate(course, plot.yAxis)) - breakEvenY;
    const length = Math.max(0, Math.abs(offsetY) - scaleRadius(course.stakeYen));
    return (
      <Line
        key={course.courseId}
        x1={plot.scaleX(index)}
        x2={plot.scaleX(index)}
        y1={breakEvenY}
        y2={breakEvenY + Math.sign(offsetY) * length}
        stroke={getProfitColor(calculateProfit(course))}
        strokeOpacity={0.5}
      />
    );
  });
}

function Bubbles({ layout: { plot, scaleRadius }, courses }: BubblesProps) {
  const getColor = ({ datum }: { datum?: CourseTotals }) =>
    getProfitColor(datum ? calculateProfit(datum) : 0);
  const bubbles = courses.map((course, index) => ({
    ...course,
    x: index,
    y: getPlottedRate(course, plot.yAxis),
    size: scaleRadius(course.stakeYen),
  }));
  const cappedPoints = bubbles
    .filter((bubble) => isAboveRateCap(bubble, RATE_CAPS.bubble))
    .map(({ x, size }) => ({
      x: plot.scaleX(x),
      y: Math.max(plot.box.top - size - CAP_MARK_OFFSET, CAP_MARK_OFFSET),
    }));

  return (
    <>
      <VictoryScatter
        {...getPlotProps(plot)}
        data={bubbles}
        style={{ data: { fill: getColor, fillOpacity: 0.35, stroke: getColor, strokeWidth: 1.5 } }}
      />
      {cappedPoints.length > 0 && (
        <Path d={createTrianglesPath(cappedPoints)} fill={colors.profit} />
      )}
    </>
  );
}

/** One labelled column for each course of page. A tap anywhere in a column selects its course. */
export function BubbleChart({ size, courses, page, selection }: BubbleChartProps) {
  const { getCourseLabel } = useAnalysisLabels();
  const layout = useMemo(
    () => createBubbleLayout(courses, page.capacity, size),
    [courses, page.capacity, size],
  );
  const { plot, labelsTop } = layout;
  const highlightWidth = Math.min(getColumnWidth(plot), MAX_HIGHLIGHT_WIDTH);
  const selectedIndex = page.items.indexOf(selection.item);

  return (
    <ChartTouchArea
      size={size}
      staticLayer={<AxesLayer plot={plot} breakEvenValue={BREAK_EVEN_RATE} />}
      onTouch={(target) => selection.selectItem(findTappedColumn(plot, page.items, target))}
    >
      <Rect
        x={plot.scaleX(selectedIndex) - highlightWidth / 2}
        width={highlightWidth}
        height={labelsTop - 2}
        rx={12}
        fill={colors.selected}
        fillOpacity={0.07}
      />
      <BubbleStems layout={layout} courses={page.items} />
      <Bubbles layout={layout} courses={page.items} />
      <ColumnLabels
        plot={plot}
        labels={page.items.map(({ courseId }) => getCourseLabel(courseId))}
        selectedIndex={selectedIndex}
        top={labelsTop}
      />
    </ChartTouchArea>
  );
}
