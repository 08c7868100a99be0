import type { Surface } from './race';

const DEFAULT_DISTANCES_M = [1200, 1400, 1600, 1800, 2000];

/** Model-supplied shortcuts for the race form. They never validate input. */
const DISTANCES_BY_COURSE_ID: Record<string, Partial<Record<Surface, number[]>>> = {
  sapporo: { turf: [1200, 1500, 1800, 2000, 2600], dirt: [1000, 1700, 2400] },
  hakodate: { turf: [1000, 1200, 1800, 2000, 2600], dirt: [1000, 1700, 2400] },
  fukushima: { turf: [1200, 1800, 2000, 2600], dirt: [1150, 1700, 2400] },
  niigata: { turf: [1000, 1200, 1400, 1600, 1800, 2000, 2200, 2400], dirt: [1200, 1800, 2500] },
  tokyo: { turf: [1400, 1600, 1800, 2000, 2400], dirt: [1300, 1400, 1600, 2100] },
  nakayama: { turf: [1200, 1600, 1800, 2000, 2200, 2500], dirt: [1200, 1800, 2400, 2500] },
  chukyo: { turf: [1200, 1400, 1600, 2000, 2200], dirt: [1200, 1400, 1800, 1900] },
  kyoto: { turf: [1200, 1400, 1600, 1800, 2000, 2200, 2400, 3000], dirt: [1200, 1400, 1800, 1900] },
  hanshin: {
    turf: [1200, 1400, 1600, 1800, 2000, 2200, 2400, 2600],
    dirt: [1200, 1400, 1800, 2000],
  },
  kokura: { turf: [1200, 1800, 2000, 2600], dirt: [1000, 1700, 2400] },
  obihiro: { dirt: [200] },
  mombetsu: { dirt: [1000, 1100, 1200, 1500, 1600, 1700, 1800, 2000] },
  morioka: { turf: [1000, 1600, 1700, 2400], dirt: [1000, 1200, 1400, 1600, 1800] },
  mizusawa: { dirt: [850, 1300, 1400, 1600, 1900] },
  urawa: { dirt: [800, 1300, 1400, 1500, 2000] },
  funabashi: { dirt: [1000, 1200, 1500, 1600, 1800, 2200] },
  oi: { dirt: [1200, 1400, 1600, 1800, 2000] },
  kawasaki: { dirt: [900, 1400, 1500, 1600, 2000] },
  kanazawa: { dirt: [900, 1400, 1500, 1700, 1900] },
  kasamatsu: { dirt: [800, 1400, 1600, 1800, 1900] },
  nagoya: { dirt: [920, 1400, 1500, 1700, 2000] },
  sonoda: { dirt: [820, 1230, 1400, 1700, 1870] },
  himeji: { dirt: [800, 1400, 1500, 1800, 2000] },
  kochi: { dirt: [800, 1300, 1400, 1600, 1900] },
  saga: { dirt: [900, 1300, 1400, 1750, 1800] },
};

/** Returns the usual distances of a course on surface, or on its main surface when surface is null. */
export function getCommonDistances(courseId: string, surface: Surface | null): number[] {
  const distances = DISTANCES_BY_COURSE_ID[courseId];
  return distances?.[surface ?? 'turf'] ?? distances?.dirt ?? DEFAULT_DISTANCES_M;
}
