import Papa from 'papaparse';
import { z } from 'zod';

import { groupBy } from '@/domain/groupBy';
import { RACE_CLASSES, SURFACES } from '@/domain/race';

const meetingSchema = z.object({ date: z.iso.date(), course_id: z.string() });
const conditionsShape = { surface: z.enum(SURFACES), distance_m: z.coerce.number().int() };
const cardSchema = meetingSchema.extend({
  ...conditionsShape,
  race_number: z.coerce.number().int(),
  name_ja: z.string().regex(/^[^,]*$/),
  race_class: z.enum(RACE_CLASSES),
  age_condition: z.string().regex(/^\d\+?$/),
});
const distanceSchema = z.object({ course_id: z.string(), ...conditionsShape });

function parseCsv<Row>(text: string, rowSchema: z.ZodType<Row>): Row[] {
  return z.array(rowSchema).parse(Papa.parse(text, { header: true, skipEmptyLines: true }).data);
}

/** Returns a JSON object with one entry on each line, in the order of entries. */
function formatEntries(entries: [key: string, value: unknown][]): string {
  const lines = entries.map(([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

function getMeetingKey({ date, course_id }: z.infer<typeof meetingSchema>): string {
  return `${date} ${course_id}`;
}

function formatCardRace(row: z.infer<typeof cardSchema>): string {
  const { race_number, race_class, age_condition, surface, distance_m, name_ja } = row;
  return [race_number, race_class, age_condition, surface, distance_m, name_ja].join();
}

/** Returns the content of each `<year>.json`, by year. A fixture with no card has no races. */
export function formatRaceCards(cardsCsv: string, fixturesCsv: string): Map<string, string> {
  const cardRows = parseCsv(cardsCsv, cardSchema).sort(
    (first, second) => first.race_number - second.race_number,
  );
  const cards = groupBy(cardRows, getMeetingKey);
  const fixtureKeys = parseCsv(fixturesCsv, meetingSchema).map(getMeetingKey);
  const meetingKeys = [...new Set([...cards.keys(), ...fixtureKeys])].sort();

  return new Map(
    [...groupBy(meetingKeys, (key) => key.slice(0, 4))].map(([year, keys]) => [
      year,
      formatEntries(keys.map((key) => [key, cards.get(key)?.map(formatCardRace) ?? []])),
    ]),
  );
}

/** Returns the content of course-distances.json, which keeps the order of the rows. */
export function formatCourseDistances(distancesCsv: string): string {
  const rowsByCourseId = groupBy(parseCsv(distancesCsv, distanceSchema), (row) => row.course_id);
  return formatEntries(
    [...rowsByCourseId].map(([courseId, rows]) => [
      courseId,
      rows.map((row) => [row.surface, row.distance_m]),
    ]),
  );
}
