import type {Coordinates} from '../../services/Geolocation';

/** A city, town or village, or a named section of a city. */
export interface Locality extends Coordinates {
  name: string;
  countryCode: string;
  /** Estimated radius of the built-up area. */
  radiusKm: number;
  /** The city of which this locality is a section, or null if it is none. */
  parentCity: string | null;
  district: string | null;
}

/**
 * One ASCII string per row of grid cells, from south to north. Hermes stores
 * ASCII at one byte a character and needs no parsing to load it, and a lookup
 * decodes only the cells that it touches. See docs/place-lookup.md.
 */
export type PlaceTable = readonly string[];

const CELL_SIZE_DEGREES = 0.25;
const ROW_COUNT = 180 / CELL_SIZE_DEGREES;
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES;
const KM_PER_DEGREE = 111.2;

const RADIX = 36;
const OFFSET_STEP_COUNT = RADIX ** 2;
const MIN_RADIUS_KM = 0.25;
const RADIUS_STEP_RATIO = 1.15;

const CELL_SEPARATOR = '#';
const RECORD_SEPARATOR = '|';
const NAME_SEPARATOR = ';';
const ESCAPED_CHARACTERS = /[^ -~]+|[#|;%]/g;

const toRow = (lat: number) => (lat + 90) / CELL_SIZE_DEGREES;
const toColumn = (lon: number) => (lon + 180) / CELL_SIZE_DEGREES;

const getCellHeader = (column: number) =>
  CELL_SEPARATOR + column.toString(RADIX) + RECORD_SEPARATOR;

const encodeOffset = (gridPosition: number) =>
  Math.floor((gridPosition % 1) * OFFSET_STEP_COUNT)
    .toString(RADIX)
    .padStart(2, '0');

const decodeOffset = (cellIndex: number, digits: string) =>
  (cellIndex + (parseInt(digits, RADIX) + 0.5) / OFFSET_STEP_COUNT) *
  CELL_SIZE_DEGREES;

const encodeRadius = (radiusKm: number) => {
  const step = Math.log(radiusKm / MIN_RADIUS_KM) / Math.log(RADIUS_STEP_RATIO);
  return Math.min(Math.max(Math.round(step), 0), RADIX - 1).toString(RADIX);
};

const encodeRecord = (locality: Locality) =>
  encodeOffset(toRow(locality.lat)) +
  encodeOffset(toColumn(locality.lon)) +
  encodeRadius(locality.radiusKm) +
  locality.countryCode +
  [locality.name, locality.parentCity, locality.district]
    .map(name => name?.replace(ESCAPED_CHARACTERS, encodeURIComponent))
    .join(NAME_SEPARATOR)
    .replace(/;+$/, '');

const decodeRecord = (record: string, row: number, column: number) => {
  const [name = '', parentCity, district] = record
    .slice(7)
    .split(NAME_SEPARATOR)
    .map(text => (text.includes('%') ? decodeURIComponent(text) : text));
  return {
    lat: decodeOffset(row, record.slice(0, 2)) - 90,
    lon: decodeOffset(column, record.slice(2, 4)) - 180,
    radiusKm:
      MIN_RADIUS_KM * RADIUS_STEP_RATIO ** parseInt(record.charAt(4), RADIX),
    countryCode: record.slice(5, 7),
    name,
    parentCity: parentCity || null,
    district: district || null,
  };
};

export const encodePlaceTable = (localities: Locality[]): PlaceTable => {
  const rows = Array.from(
    {length: ROW_COUNT},
    () => new Map<number, string[]>(),
  );
  for (const locality of localities) {
    const cells = rows[Math.floor(toRow(locality.lat))];
    const column = Math.floor(toColumn(locality.lon)) % COLUMN_COUNT;
    cells?.set(column, [...(cells.get(column) ?? []), encodeRecord(locality)]);
  }
  return rows.map(cells =>
    Array.from(
      cells,
      ([column, records]) =>
        getCellHeader(column) + records.join(RECORD_SEPARATOR),
    ).join(''),
  );
};

const readCell = (table: PlaceTable, row: number, column: number) => {
  const text = table[row] ?? '';
  const header = getCellHeader(column);
  const start = text.indexOf(header);
  if (start === -1) {
    return [];
  }
  const end = text.indexOf(CELL_SEPARATOR, start + 1);
  return text
    .slice(start + header.length, end === -1 ? undefined : end)
    .split(RECORD_SEPARATOR)
    .map(record => decodeRecord(record, row, column));
};

/** Returns every locality within `rangeKm`, and others of the same cells. */
export const readLocalities = (
  table: PlaceTable,
  {lat, lon}: Coordinates,
  rangeKm: number,
): Locality[] => {
  const latRange = rangeKm / KM_PER_DEGREE;
  const lonRange = Math.min(latRange / Math.cos((lat * Math.PI) / 180), 180);
  const firstRow = Math.floor(toRow(lat - latRange));
  const firstColumn = Math.floor(toColumn(lon - lonRange));
  const localities: Locality[] = [];
  for (let row = firstRow; row <= toRow(lat + latRange); row++) {
    for (
      let column = firstColumn;
      column <= toColumn(lon + lonRange);
      column++
    ) {
      const wrappedColumn = (column + COLUMN_COUNT) % COLUMN_COUNT;
      localities.push(...readCell(table, row, wrappedColumn));
    }
  }
  return localities;
};
