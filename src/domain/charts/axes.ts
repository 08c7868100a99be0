import { scaleLinear, scaleLog } from 'victory-vendor/d3-scale';

import { AMOUNT_UNITS } from '@/domain/amountUnits';
import type { Language } from '@/domain/language';
import { formatInteger, MINUS_SIGN } from '@/domain/numberFormat';

import type { Interval } from './geometry';
import { estimateLabelWidth } from './labelMetrics';

export interface Tick {
  value: number;
  label: string;
}

export interface Axis {
  scaleType: 'linear' | 'log';
  domain: Interval;
  ticks: Tick[];
}

/** Maps a value on an axis to a coordinate. */
export type Scale = (value: number) => number;

/** d3 returns between 3 and 8 ticks for this count. */
const APPROXIMATE_TICK_COUNT = 4;
const MIN_AMOUNT_SPAN_YEN = 100;
const MIN_LABEL_GAP = 8;
const MAX_EMPTY_STEP_FRACTION = 0.8;

/** Formats a round amount for an axis: `−20k` or `1.5M`; `−2万` or `150万`. */
function formatTickAmount(amountYen: number, language: Language): string {
  const magnitude = Math.abs(amountYen);
  const unit = AMOUNT_UNITS[language].find(({ size }) => magnitude >= size);
  const text = unit ? `${magnitude / unit.size}${unit.suffix}` : formatInteger(magnitude);
  return amountYen < 0 ? `${MINUS_SIGN}${text}` : text;
}

export function createScale({ scaleType, domain }: Axis, range: Interval) {
  return scaleType === 'log' ? scaleLog(domain, range) : scaleLinear(domain, range);
}

/** Returns evenly spaced round values that enclose interval. */
export function listRoundValues(interval: Interval): number[] {
  return scaleLinear().domain(interval).nice(APPROXIMATE_TICK_COUNT).ticks(APPROXIMATE_TICK_COUNT);
}

/** Returns a linear axis from the least to the greatest of tickValues. */
export function createAxis(tickValues: number[], formatLabel: (value: number) => string): Axis {
  return {
    scaleType: 'linear',
    domain: [Math.min(...tickValues), Math.max(...tickValues)],
    ticks: tickValues.map((value) => ({ value, label: formatLabel(value) })),
  };
}

function widenToMinSpan([minYen, maxYen]: Interval): Interval {
  return [minYen, Math.max(maxYen, minYen + MIN_AMOUNT_SPAN_YEN)];
}

export function createAmountAxis(interval: Interval, language: Language): Axis {
  const values = listRoundValues(widenToMinSpan(interval));
  return createAxis(values, (value) => formatTickAmount(value, language));
}

/** Returns an axis with a tick at each power of ten. interval must be above 0. */
export function createLogAmountAxis(interval: Interval, language: Language): Axis {
  const powersOfTen = scaleLog()
    .domain(interval)
    .nice()
    .ticks()
    .filter((value) => /^10*$/.test(String(value)));
  return {
    ...createAxis(powersOfTen, (value) => formatTickAmount(value, language)),
    scaleType: 'log',
  };
}

/** Returns an unlabelled axis of equal columns, on which a column's centre is at its index. */
export function createColumnAxis(columnCount: number): Axis {
  return { scaleType: 'linear', domain: [-0.5, columnCount - 0.5], ticks: [] };
}

/** Returns the least distance between centres at which no two of labels touch. */
export function getMinLabelSpacing(labels: readonly string[]): number {
  return Math.max(...labels.map(estimateLabelWidth)) + MIN_LABEL_GAP;
}

/** Like createAmountAxis, but a first or last step that would be almost empty ends at interval. */
export function createTrimmedAmountAxis(interval: Interval, language: Language): Axis {
  const axis = createAmountAxis(interval, language);
  const [minValue, maxValue] = widenToMinSpan(interval);
  const [start, end] = axis.domain;
  const step = (end - start) / (axis.ticks.length - 1);
  const maxEmptyLength = MAX_EMPTY_STEP_FRACTION * step;
  const trimmedStart = minValue - start > maxEmptyLength ? minValue : start;
  const trimmedEnd = end - maxValue > maxEmptyLength ? maxValue : end;
  return {
    ...axis,
    domain: [trimmedStart, trimmedEnd],
    ticks: axis.ticks.filter(({ value }) => value >= trimmedStart && value <= trimmedEnd),
  };
}

/** Drops every second tick of an evenly spaced axis whose labels do not fit in axisWidth. */
export function fitTicksToWidth(axis: Axis, axisWidth: number): Axis {
  const { ticks } = axis;
  // Half of the first label lies before the start of the axis.
  const requiredWidth = (ticks.length - 0.5) * getMinLabelSpacing(ticks.map(({ label }) => label));
  return requiredWidth <= axisWidth
    ? axis
    : { ...axis, ticks: ticks.filter((_, index) => index % 2 === 0) };
}
