import type {Coordinates} from '../../services/Geolocation';

/** Boundary coordinates are integers in this unit, about one metre. */
export const BOUNDARY_UNITS_PER_DEGREE = 100_000;

export interface CountryPolygon {
  countryCode: string;
  /** West, south, east and north limits. */
  bounds: number[];
  /** The closed outer ring and its holes, each as lon, lat, lon, lat… */
  rings: number[][];
}

const isWithinBounds = (
  [west = 0, south = 0, east = 0, north = 0]: number[],
  x: number,
  y: number,
) => x >= west && x <= east && y >= south && y <= north;

/** Counts the edges of `ring` that a ray from (x, y) to the east crosses. */
const countCrossings = (ring: number[], x: number, y: number) => {
  let crossingCount = 0;
  for (let index = 0; index + 3 < ring.length; index += 2) {
    const x1 = ring[index] ?? 0;
    const y1 = ring[index + 1] ?? 0;
    const x2 = ring[index + 2] ?? 0;
    const y2 = ring[index + 3] ?? 0;
    if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) {
      crossingCount++;
    }
  }
  return crossingCount;
};

export const findCountryCode = (
  polygons: readonly CountryPolygon[],
  {lat, lon}: Coordinates,
): string | null => {
  const x = lon * BOUNDARY_UNITS_PER_DEGREE;
  const y = lat * BOUNDARY_UNITS_PER_DEGREE;
  const polygon = polygons.find(
    ({bounds, rings}) =>
      isWithinBounds(bounds, x, y) &&
      rings.reduce((sum, ring) => sum + countCrossings(ring, x, y), 0) % 2 ===
        1,
  );
  return polygon?.countryCode ?? null;
};
