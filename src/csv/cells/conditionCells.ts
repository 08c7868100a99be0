import {
  type Grade,
  GRADES,
  RACE_CLASSES,
  type RaceClass,
  type Surface,
  SURFACES,
} from '@/domain/race';
import { foldText } from '@/domain/textFolding';
import {
  type IntegerErrorReason,
  isBlank,
  parseDistance,
  type ParseResult,
} from '@/domain/validation';

/** The surface and the distance column can each hold both, as `芝1600`. */
export interface TrackCell {
  surface: Surface | null;
  distanceM: number | null;
}

const SURFACE_PATTERNS: Record<Surface, RegExp> = {
  turf: /^(?:turf|芝)/,
  dirt: /^(?:dirt|ダ)/,
  jump: /^(?:jump|障)/,
};
/** What surrounds the distance in `芝・左 1600m`, `障3000` and `芝1600(外)`. */
const DISTANCE_DECORATION_PATTERN =
  /turf|dirt|jump|ダート|障害|直線|回り|[芝ダ障右左内外直・()\s]/g;
const ROMAN_NUMERAL_PATTERN = /i{1,3}$/;

function findSurface(text: string): Surface | null {
  return SURFACES.find((surface) => SURFACE_PATTERNS[surface].test(foldText(text))) ?? null;
}

export function parseDistanceCell(text: string): ParseResult<TrackCell, IntegerErrorReason> {
  const surface = findSurface(text);
  const distanceText = foldText(text).replace(DISTANCE_DECORATION_PATTERN, '');
  if (isBlank(distanceText)) {
    return { isValid: true, value: { surface, distanceM: null } };
  }
  const distance = parseDistance(distanceText);
  return distance.isValid
    ? { isValid: true, value: { surface, distanceM: distance.value } }
    : distance;
}

export function readSurfaceCell(text: string): TrackCell {
  const track = parseDistanceCell(text);
  return track.isValid ? track.value : { surface: findSurface(text), distanceM: null };
}

/** Reads `G1`, `GⅠ` or `JpnIII`. Returns null for any other class, such as `OP`. */
export function findGrade(text: string): Grade | null {
  const spelling = foldText(text).replace(ROMAN_NUMERAL_PATTERN, ({ length }) => String(length));
  return GRADES.find((grade) => grade.toLowerCase() === spelling) ?? null;
}

/** Reads the code that an export writes. Other files give the class through the race's name. */
export function findRaceClass(text: string): RaceClass | null {
  return RACE_CLASSES.find((raceClass) => raceClass === foldText(text)) ?? null;
}
