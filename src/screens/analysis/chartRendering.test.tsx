import { screen } from '@testing-library/react-native';
import { Line } from 'react-native-svg';
import { VictoryAxis, VictoryPolarAxis } from 'victory-native';

import { shiftDate } from '@/domain/dates';
import { drawChart, renderAnalysis, stepChart } from '@test/screens/analysisActions';

/** Returns one bet a day until 2026-12-27. Even and odd days differ in type, course and result. */
function createDailyBets(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftDate('2026-12-27', -index);
    return index % 2 === 0
      ? {
          race: { date, courseId: 'tokyo', raceNumber: 1 },
          betType: 'trio',
          stakeYen: 2000,
          payoutYen: 5000 + index * 10,
        }
      : { race: { date, courseId: 'kyoto', raceNumber: 1 } };
  });
}

/** A spoke runs from the outer ring (x1, y1) to the centre (x2, y2). */
function getSpokeAngle({ props: { x1, y1, x2, y2 } }) {
  return Math.round((Math.atan2(x1 - x2, y2 - y1) * 180) / Math.PI + 360) % 360;
}

/** Returns the numbers and strings that chart passes to react-native-svg's native views. */
function listNativeSvgValues(chart) {
  return chart
    .findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG'))
    .flatMap(({ props }) => Object.values(props).flat())
    .filter((value) => typeof value === 'number' || typeof value === 'string');
}

describe.each([
  ['broke even', 100],
  ['paid ¥1,000,000,000', 1_000_000_000],
])('with one ¥100 bet that %s', (_, payoutYen) => {
  it.each(['Profit', 'Bet types', 'Efficiency', 'Courses'])(
    'passes only finite coordinates to the native views of %s',
    async (viewTitle) => {
      await renderAnalysis(viewTitle, [{ stakeYen: 100, payoutYen }]);

      const values = listNativeSvgValues(await drawChart());

      expect(values).not.toHaveLength(0);
      expect(values.join(' ')).not.toMatch(/NaN|Infinity/);
    },
  );
});

it.each(['Profit', 'Efficiency'])('draws 200 days in %s with two paths', async (viewTitle) => {
  await renderAnalysis(viewTitle, createDailyBets(200));

  const shapes = (await drawChart()).findAll(
    ({ type }) => type === 'RNSVGPath' || type === 'RNSVGCircle',
  );

  // The circle marks the selected point.
  expect(shapes.map(({ type }) => type)).toEqual(['RNSVGPath', 'RNSVGPath', 'RNSVGCircle']);
});

it.each([
  ['Profit', VictoryAxis, 'decrement', 'Dec 27, 2026'],
  ['Bet types', VictoryPolarAxis, 'decrement', 'Win'],
  ['Efficiency', VictoryAxis, 'decrement', 'Kyoto 1R'],
  ['Courses', VictoryAxis, 'increment', 'Kyoto'],
])(
  'does not render the axes of %s again when the selection changes',
  async (viewTitle, Axis, actionName, expectedSelection) => {
    await renderAnalysis(viewTitle, createDailyBets(2));
    const chart = await drawChart();
    const initialProps = chart.findAllByType(Axis)[0].props;

    await stepChart(actionName);
    await screen.findByRole('button', { name: `Show 1 bet: ${expectedSelection}` });

    expect(chart.findAllByType(Axis)[0].props).toBe(initialProps);
  },
);

it.each([
  ['Profit', ['0', '500', '1k', '1.5k'], '0'],
  ['Efficiency', ['0%', '50%', '100%', '150%', '200%', '250%'], '100%'],
  ['Courses', ['0%', '50%', '100%', '150%', '200%', '250%'], '100%'],
])('dashes only the break-even line in %s', async (viewTitle, lineLabels, expectedLabel) => {
  await renderAnalysis(viewTitle, [{ payoutYen: 2500 }]);

  const lines = (await drawChart()).findAllByType(Line);

  expect(lineLabels.filter((_, index) => lines[index].props.strokeDasharray)).toEqual([
    expectedLabel,
  ]);
});

it.each([
  [['win'], [0]],
  [
    ['win', 'place'],
    [0, 180],
  ],
  [
    ['win', 'place', 'trio'],
    [0, 120, 240],
  ],
])('draws the radar spokes of %j at %j degrees from the top', async (betTypes, expectedAngles) => {
  await renderAnalysis(
    'Bet types',
    betTypes.map((betType) => ({ betType })),
  );

  const spokes = (await drawChart()).findAllByType(Line);

  expect(spokes.map(getSpokeAngle)).toEqual(expectedAngles);
});
