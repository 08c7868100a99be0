import type { SqlConnection } from '@/database/database';

const REBUILD_RACES_SQL = `
CREATE TABLE new_races (
  race_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL CHECK (source IN ('master', 'custom')),
  -- The modifier makes date() normalize a day that does not exist, such as 2025-02-30.
  date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
  scheduled_date TEXT,
  course_id TEXT NOT NULL,
  race_number INTEGER CHECK (race_number BETWEEN 1 AND 12),
  is_number_confirmed INTEGER NOT NULL DEFAULT 0 CHECK (is_number_confirmed IN (0, 1)),
  surface TEXT CHECK (surface IN ('turf', 'dirt', 'jump')),
  distance_m INTEGER CHECK (distance_m BETWEEN 200 AND 5000),
  grade TEXT CHECK (grade IN ('G1', 'G2', 'G3', 'Jpn1', 'Jpn2', 'Jpn3')),
  race_class TEXT CHECK (
    race_class IN ('newcomer', 'maiden', 'class_1', 'class_2', 'class_3', 'open')
  ),
  name_source TEXT NOT NULL CHECK (name_source IN ('master', 'user', 'card', 'generated')),
  name_en TEXT NOT NULL CHECK (length(name_en) BETWEEN 1 AND 100),
  name_ja TEXT NOT NULL CHECK (length(name_ja) BETWEEN 1 AND 100),
  -- The names after foldText, for search. SQLite cannot fold character width or non-ASCII case.
  folded_names TEXT NOT NULL
) STRICT;

INSERT INTO new_races (
  race_key, id, source, date, course_id, race_number, surface, distance_m, grade,
  name_en, name_ja, folded_names, name_source
)
SELECT race_key, id, source, date, course_id, race_number, surface, distance_m, grade,
  name_en, name_ja, folded_names,
  CASE WHEN source = 'master' THEN 'master' WHEN name_en = name_ja THEN 'user' ELSE 'generated' END
FROM races;

-- Master data 2027.01, the only one of version 1, has no number for these. The user confirmed it.
UPDATE new_races SET is_number_confirmed = 1
WHERE source = 'master' AND race_number IS NOT NULL AND (
  date > '2027-01-04'
  OR id IN (
    '2011-keisei-hai', '2011-falcon-stakes', '2011-hanshin-daishoten',
    '2018-empress-hai', '2018-hokkaido-sprint-cup', '2018-cluster-cup'
  )
  OR date < '2010' AND id <> '2009-kobe-shimbun-hai'
    AND NOT (grade = 'G1' AND date BETWEEN '2006-02-19' AND '2006-06-25')
);

DROP TABLE races;
ALTER TABLE new_races RENAME TO races;
CREATE UNIQUE INDEX races_by_date ON races (date, race_key);
-- Lets the totals by course and distance read the races in the order of their groups.
CREATE INDEX races_by_conditions ON races (course_id, surface, distance_m, date);
`;

/** Schema version 3: jump races, classes, name sources, confirmed numbers and postponements. */
export function rebuildRaces(connection: SqlConnection): Promise<void> {
  return connection.execAsync(REBUILD_RACES_SQL);
}
