export const filter = {
  title: 'Filter',
  titleWithCount: 'Filter, {{count, number}} active',
  remove: 'Remove filter: {{label}}',
  clear: 'Clear filters',
  allBetTypes: 'All bet types',
  fields: {
    betType: 'Bet type',
    result: 'Result',
    organiser: 'JRA or NAR',
    surface: 'Surface',
    raceClass: 'Class',
    courseId: 'Course',
  },
  any: 'Any',
  previous: { month: 'Previous month', year: 'Previous year' },
  next: { month: 'Next month', year: 'Next year' },
} as const;
