import { type TimeInterval, utcDay, utcMonth, utcYear } from 'victory-vendor/d3-time';

import { type DateStyle, formatDate } from '@/domain/dateFormat';
import { type DateRange, DAY_MS, type IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/language';

import { type Axis, getMinLabelSpacing, type Tick } from './axes';

interface TickRule {
  interval: TimeInterval | null;
  /** The least number of days between two ticks. */
  stepDays: number;
  style: DateStyle;
}

const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6];
const YEAR_STEPS = [1, 2, 5, 10, 20, 50, 100];
const MAX_TICK_COUNT = 6;

/** Returns the number of days from 1970-01-01 to date, which is its value on a time axis. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns the rules from the finest to the coarsest. Day ticks count back from end. */
function listTickRules(end: Date): TickRule[] {
  return [
    ...DAY_STEPS.map((step) => ({
      interval: utcDay.filter((day) => utcDay.count(day, end) % step === 0),
      stepDays: step,
      style: 'monthDay' as const,
    })),
    ...MONTH_STEPS.map((step) => ({
      interval: utcMonth.every(step),
      stepDays: step * 30,
      style: 'month' as const,
    })),
    ...YEAR_STEPS.map((step) => ({
      interval: utcYear.every(step),
      stepDays: step * 365,
      style: 'year' as const,
    })),
  ];
}

function listTicks({ interval, style }: TickRule, start: Date, end: Date, language: Language) {
  const dates = interval?.range(start, utcDay.offset(end)) ?? [];
  const yearCount = new Set(dates.map((date) => date.getUTCFullYear())).size;
  const labelStyle = style === 'month' && yearCount > 1 ? 'compactYearMonth' : style;
  return dates.map((date): Tick => {
    const isoDate = date.toISOString().slice(0, 10);
    return { value: toDayNumber(isoDate), label: formatDate(isoDate, labelStyle, language) };
  });
}

/** Returns an axis with even day, month or year ticks: the finest whose labels fit in axisWidth. */
export function createTimeAxis(dateRange: DateRange, axisWidth: number, language: Language): Axis {
  const start = new Date(dateRange.startDate);
  const end = new Date(dateRange.endDate);
  const dayCount = utcDay.count(start, end);
  const axis: Axis = {
    scaleType: 'linear',
    domain: [toDayNumber(dateRange.startDate), toDayNumber(dateRange.endDate)],
    ticks: [],
  };
  const rules = listTickRules(end).filter(({ stepDays }) => dayCount / stepDays < MAX_TICK_COUNT);
  for (const rule of rules) {
    const ticks = listTicks(rule, start, end, language);
    const spacing = (rule.stepDays * axisWidth) / dayCount;
    if (spacing >= getMinLabelSpacing(ticks.map(({ label }) => label))) {
      return { ...axis, ticks };
    }
  }
  return axis;
}
