import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {encodePlaceTable} from '../domain/location/placeTable';
import {buildLocalities} from './places/buildLocalities';
import {readDivisionNames, readGeoNames} from './places/geoNames';
import {listCountryNames, listCountryPolygons} from './places/countries';

const OUTPUT_DIRECTORY = path.join(__dirname, '../domain/location');

const writeJson = (fileName: string, value: unknown) => {
  const text = `${JSON.stringify(value)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
  console.log(`${fileName}: ${Buffer.byteLength(text)} bytes`);
};

const localities = buildLocalities(readGeoNames(), readDivisionNames());
console.log(`${localities.length} localities`);
writeJson('placeTable.generated.json', encodePlaceTable(localities));
writeJson('countryNames.generated.json', listCountryNames());
writeJson('countryBoundaries.generated.json', listCountryPolygons());
