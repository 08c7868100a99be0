import { type DateStyle, formatDate } from '@/domain/dateFormat';
import { type DateRange, DAY_MS, type IsoDate, isDateInRange, shiftDate } from '@/domain/dates';
import type { Language } from '@/domain/language';

import { type Axis, getRoundStep, listMultiples } from './axes';
import type { Interval } from './geometry';

interface DateTick {
  date: IsoDate;
  style: DateStyle;
}

/** Fits the widest label, `12月27日`, and a gap. */
const MIN_TICK_SPACING = 56;
const DAY_STEPS = [1, 2, 3, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6];
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** Returns the number of days from 1970-01-01 to date, which is its value on a time axis. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

function createMonthStart(year: number, monthIndex: number): IsoDate {
  return `${String(year).padStart(4, '0')}-${String(monthIndex + 1).padStart(2, '0')}-01`;
}

/** Counts back from endDate, so that the latest day has a tick. */
function listDayTicks({ startDate, endDate }: DateRange, dayStep: number): DateTick[] {
  return listMultiples(dayStep, [toDayNumber(startDate) - toDayNumber(endDate), 0]).map(
    (dayOffset) => ({ date: shiftDate(endDate, dayOffset), style: 'monthDay' }),
  );
}

/** January shows its year when the axis covers several years. */
function listMonthTicks(years: Interval, monthStep: number): DateTick[] {
  const januaryStyle = years[0] === years[1] ? 'month' : 'year';
  return listMultiples(1, years).flatMap((year) =>
    listMultiples(monthStep, [0, 11]).map((monthIndex) => ({
      date: createMonthStart(year, monthIndex),
      style: monthIndex === 0 ? januaryStyle : 'month',
    })),
  );
}

function listYearTicks(years: Interval, yearStep: number): DateTick[] {
  return listMultiples(yearStep, years).map((year) => ({
    date: createMonthStart(year, 0),
    style: 'year',
  }));
}

function listDateTicks(dateRange: DateRange, minStepDays: number): DateTick[] {
  const dayStep = DAY_STEPS.find((step) => step >= minStepDays);
  if (dayStep) {
    return listDayTicks(dateRange, dayStep);
  }
  const { startDate, endDate } = dateRange;
  const years: Interval = [Number(startDate.slice(0, 4)), Number(endDate.slice(0, 4))];
  const monthStep = MONTH_STEPS.find((step) => step * DAYS_PER_MONTH >= minStepDays);
  const ticks = monthStep
    ? listMonthTicks(years, monthStep)
    : listYearTicks(years, getRoundStep(minStepDays / DAYS_PER_YEAR));
  return ticks.filter(({ date }) => isDateInRange(date, dateRange));
}

/** Returns an axis with day, month or year ticks: the finest whose labels fit in axisWidth. */
export function createTimeAxis(dateRange: DateRange, axisWidth: number, language: Language): Axis {
  const domain: Interval = [toDayNumber(dateRange.startDate), toDayNumber(dateRange.endDate)];
  const minStepDays = ((domain[1] - domain[0]) * MIN_TICK_SPACING) / axisWidth;
  const ticks = listDateTicks(dateRange, minStepDays).map(({ date, style }) => ({
    value: toDayNumber(date),
    label: formatDate(date, style, language),
  }));
  // A month that occurs in two years would repeat its label.
  const labels = ticks.map(({ label }) => label);
  return { domain, ticks: ticks.filter(({ label }, index) => labels.lastIndexOf(label) === index) };
}
