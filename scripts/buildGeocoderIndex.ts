import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
    encodeShard,
    getCellKey,
    getKeyPrefix,
    type GeocoderIndex,
    type Locality,
    type ShardedTable,
} from '../functions/src/geocoding/GeocoderIndex';
import {buildNameKey} from '../functions/src/geocoding/tokenizeAddress';
import {calculateDistanceKm} from '../src/domain/calculateDistanceKm';
import {adjustRuralZipCodes} from './geocoderData/adjustRuralZipCodes';
import {buildAreasByKey} from './geocoderData/buildAreasByKey';
import {groupItems} from './geocoderData/groupItems';
import {readTowns} from './geocoderData/readTowns';
import {readZipCodes, type ZipCode} from './geocoderData/readZipCodes';

const MAX_DUPLICATE_DISTANCE_KM = 15;
// A postal town is positioned by its ZIP codes, which can be far from the town's center.
const MAX_POSTAL_DUPLICATE_DISTANCE_KM = 60;

function getMedian(values: number[]): number {
    return values.sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

/** Adds the US towns that are too small for the town data but have a ZIP code. */
function listPostalTowns(zipCodes: ZipCode[]): Locality[] {
    return [...groupItems(zipCodes, zip => zip.town).values()].flatMap(group =>
        group.slice(0, 1).map(zip => ({
            ...zip,
            key: buildNameKey(zip.townName),
            lat: getMedian(group.map(({lat}) => lat)),
            lng: getMedian(group.map(({lng}) => lng)),
        })),
    );
}

/** Keeps the most populous of nearby towns with one name, which would otherwise make that name ambiguous. */
function removeDuplicateTowns(towns: Locality[]): Locality[] {
    const groups = groupItems(towns, town => `${town.key},${town.countryCode},${town.regionCode}`);
    return [...groups.values()].flatMap(group =>
        group
            .sort((first, second) => second.population - first.population)
            .filter((town, townIndex) => {
                const isPostalTown = town.countryCode === 'US' && town.population === 0;
                const maxDistanceKm = isPostalTown ? MAX_POSTAL_DUPLICATE_DISTANCE_KM : MAX_DUPLICATE_DISTANCE_KM;
                return group.slice(0, townIndex).every(other => calculateDistanceKm(town, other) > maxDistanceKm);
            }),
    );
}

function buildShardedTable(localities: Locality[], getShardKey: (locality: Locality) => string): ShardedTable {
    return Object.fromEntries([...groupItems(localities, getShardKey)].map(([key, rows]) => [key, encodeShard(rows)]));
}

/** Writes the index that `createIndexGeocoder` reads. Its data is from GeoNames (CC BY 4.0). */
export function buildGeocoderIndex(outputPath: string): void {
    const zipCodes = readZipCodes();
    const towns = readTowns();
    const namedTowns = removeDuplicateTowns([
        ...towns.flatMap(town => [town, ...town.aliasKeys.map(key => ({...town, key}))]),
        ...listPostalTowns(zipCodes),
    ]);
    // In the US, the nearest ZIP code identifies a position's town better than the nearest town center does.
    const referencePoints = [...zipCodes, ...towns.filter(town => town.countryCode !== 'US' && !town.isNeighborhood)];
    const index: GeocoderIndex = {
        areasByKey: buildAreasByKey(zipCodes, new Set(towns.map(town => town.countryCode))),
        localitiesByKeyPrefix: buildShardedTable([...adjustRuralZipCodes(zipCodes, towns), ...namedTowns], locality =>
            getKeyPrefix(locality.key),
        ),
        localitiesByCell: buildShardedTable(
            referencePoints.map(locality => ({...locality, key: ''})),
            getCellKey,
        ),
    };
    // Node decodes an ASCII file several times faster than one with other UTF-8 characters.
    const asciiJson = JSON.stringify(index).replace(
        /[\u0080-\uffff]/g,
        character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    mkdirSync(path.dirname(outputPath), {recursive: true});
    writeFileSync(outputPath, asciiJson);
}
