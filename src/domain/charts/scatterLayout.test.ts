import {
  createScatterAxes,
  createScatterPlot,
  findNearestRace,
  getRacePoint,
  listRacesAtDot,
} from './scatterLayout';

function createLostRaces(stakesYen) {
  return stakesYen.map((stakeYen, raceKey) => ({ raceKey, stakeYen, payoutYen: 0 }));
}

function createPlotFor(races, { width = 320, language = 'en' } = {}) {
  return createScatterPlot(createScatterAxes(races, language), { width, height: 236 });
}

function listStakeLabels(plot) {
  return plot.xAxis.ticks.map((tick) => tick.label);
}

it('puts a race above 1,000% on the top edge', () => {
  const race = { stakeYen: 100, payoutYen: 5_000_000 };
  const plot = createPlotFor([race]);

  expect(getRacePoint(plot, race).y).toBe(plot.box.top);
});

it('keeps a linear stake axis for stakes of similar size', () => {
  expect(createPlotFor(createLostRaces([500, 2000, 8600])).xAxis.scaleType).toBe('linear');
});

it('switches to a logarithmic stake axis when the small stakes would crowd together', () => {
  const plot = createPlotFor(createLostRaces([100, 100, 200, 300, 3000, 5000, 10_000, 20_000]));

  expect(listStakeLabels(plot)).toEqual(['100', '1k', '10k', '100k']);
});

it('labels every second stake tick when a narrow chart cannot fit them all', () => {
  const plot = createPlotFor(createLostRaces([10_000_000]), { width: 246, language: 'ja' });

  expect(listStakeLabels(plot)).toEqual(['0', '400万', '800万']);
});

it('finds the race nearest to a tap', () => {
  const races = createLostRaces([1000, 5000, 10_000]);

  expect(findNearestRace(createPlotFor(races), races, { x: 180, y: 190 }).stakeYen).toBe(5000);
});

it('lists a race and then the others that overlap it, latest first', () => {
  const races = createLostRaces([5000, 5100, 10_000, 5000, 4900]);

  const dotRaces = listRacesAtDot(createScatterAxes(races, 'en'), races, races[3]);

  expect(dotRaces.map((race) => race.raceKey)).toEqual([3, 4, 1, 0]);
});
