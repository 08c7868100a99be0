import type { Language } from '@/domain/language';
import { formatInteger, MINUS_SIGN } from '@/domain/numberFormat';

import type { Interval } from './geometry';
import { estimateLabelWidth } from './labelMetrics';

export interface Tick {
  value: number;
  label: string;
}

export interface Axis {
  domain: Interval;
  ticks: Tick[];
}

const MIN_AMOUNT_SPAN_YEN = 100;
const MAX_INTERVAL_COUNT = 5;
const MIN_LABEL_GAP = 8;
/** An outer tick that is farther than this fraction of a step from the data only wastes space. */
const MAX_UNUSED_STEP_FRACTION = 0.75;

const AMOUNT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
};

/** Formats a round amount for an axis: `−20k` or `1.5M`; `−2万` or `150万`. */
function formatTickAmount(amountYen: number, language: Language): string {
  const magnitude = Math.abs(amountYen);
  const unit = AMOUNT_UNITS[language].find(({ size }) => magnitude >= size);
  const text = unit ? `${magnitude / unit.size}${unit.suffix}` : formatInteger(magnitude);
  return amountYen < 0 ? `${MINUS_SIGN}${text}` : text;
}

/** Returns the smallest of 1, 2, 5, 10, 20, 25, 50, 100 and so on that is at least minStep. */
export function getRoundStep(minStep: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  const steps = [1, 2, 2.5, 5].map((factor) => factor * powerOfTen);
  return steps.find((step) => Number.isInteger(step) && step >= minStep) ?? 10 * powerOfTen;
}

/** Returns the multiples of step from start to end, inclusive. */
export function listMultiples(step: number, [start, end]: Interval): number[] {
  const firstFactor = Math.ceil(start / step);
  const count = Math.floor(end / step) - firstFactor + 1;
  return Array.from({ length: count }, (_, index) => (firstFactor + index) * step);
}

export function getTickStep([min, max]: Interval): number {
  return getRoundStep((max - min) / MAX_INTERVAL_COUNT);
}

/** Returns evenly spaced round values that enclose the interval. */
export function listRoundValues([min, max]: Interval): number[] {
  const step = getTickStep([min, max]);
  return listMultiples(step, [Math.floor(min / step) * step, Math.ceil(max / step) * step]);
}

export function createAxis(values: number[], formatLabel: (value: number) => string): Axis {
  return {
    domain: [Math.min(...values), Math.max(...values)],
    ticks: values.map((value) => ({ value, label: formatLabel(value) })),
  };
}

/** Returns an axis that encloses the amounts. Each end is the next tick, if that is near enough. */
export function createAmountAxis([minYen, maxYen]: Interval, language: Language): Axis {
  const endYen = Math.max(maxYen, minYen + MIN_AMOUNT_SPAN_YEN);
  const marginYen = getTickStep([minYen, endYen]) * MAX_UNUSED_STEP_FRACTION;
  const values = listRoundValues([minYen, endYen]).filter(
    (value) => value >= minYen - marginYen && value <= endYen + marginYen,
  );
  return {
    domain: [Math.min(minYen, ...values), Math.max(endYen, ...values)],
    ticks: values.map((value) => ({ value, label: formatTickAmount(value, language) })),
  };
}

/** The domain and tick values of this axis are base-10 exponents. */
export function createLogAmountAxis([minYen, maxYen]: Interval, language: Language): Axis {
  const exponents = listMultiples(1, [
    Math.floor(Math.log10(minYen)),
    Math.ceil(Math.log10(maxYen)),
  ]);
  return createAxis(exponents, (exponent) => formatTickAmount(10 ** exponent, language));
}

/** Drops every second tick of an evenly spaced axis whose labels do not fit in availableWidth. */
export function fitTicksToWidth(axis: Axis, availableWidth: number): Axis {
  const { ticks } = axis;
  const labelWidth = Math.max(...ticks.map(({ label }) => estimateLabelWidth(label)));
  // Half of the first label lies before the start of the axis.
  const requiredWidth = (ticks.length - 0.5) * (labelWidth + MIN_LABEL_GAP);
  return requiredWidth <= availableWidth
    ? axis
    : { ...axis, ticks: ticks.filter((_, index) => index % 2 === 0) };
}
