import {calculateBoundingBoxes} from '../../../src/domain/calculateBoundingBoxes';
import type {Coordinates} from '../../../src/entities/Address';

/** A country, or one of its states or provinces. */
export interface Area {
    countryCode: string;
    regionCode?: string;
}

/** A town or a ZIP code. `key` is the town's name key or the ZIP code, and `town` is the public label. */
export interface Locality extends Area, Coordinates {
    key: string;
    town: string;
    population: number;
}

/** Rows grouped by shard key. Each shard is one string, so that loading the index allocates no object per row. */
export type ShardedTable = Record<string, string>;

export interface GeocoderIndex {
    areasByKey: Record<string, Area[]>;
    localitiesByKeyPrefix: ShardedTable;
    localitiesByCell: ShardedTable;
}

const KEY_PREFIX_LENGTH = 3;

export function getKeyPrefix(key: string): string {
    return key.slice(0, KEY_PREFIX_LENGTH);
}

/** Identifies a cell of one degree of latitude by one degree of longitude. */
export function getCellKey({lat, lng}: Coordinates): string {
    return `${Math.floor(lat)},${Math.floor(lng)}`;
}

export function listCellKeys(center: Coordinates, radiusKm: number): string[] {
    const cellKeys: string[] = [];
    for (const box of calculateBoundingBoxes(center, radiusKm)) {
        for (let lat = Math.floor(box.minLat); lat <= box.maxLat; lat++) {
            for (let lng = Math.floor(box.minLng); lng <= box.maxLng; lng++) {
                cellKeys.push(getCellKey({lat, lng}));
            }
        }
    }
    return cellKeys;
}

export function encodeShard(localities: Locality[]): string {
    return localities
        .map(({key, town, countryCode, regionCode, lat, lng, population}) =>
            [key, town, countryCode, regionCode, lat.toFixed(4), lng.toFixed(4), population || ''].join('|'),
        )
        .join(';');
}

export function readShard(table: ShardedTable, shardKey: string): Locality[] {
    return (table[shardKey]?.split(';') ?? []).map(row => {
        const [key = '', town = '', countryCode = '', regionCode, lat, lng, population] = row.split('|');
        return {key, town, countryCode, regionCode, lat: Number(lat), lng: Number(lng), population: Number(population)};
    });
}

export function findLocalities(index: GeocoderIndex, key: string): Locality[] {
    return readShard(index.localitiesByKeyPrefix, getKeyPrefix(key)).filter(locality => locality.key === key);
}

export function findAreas(index: GeocoderIndex, key: string): Area[] {
    return Object.hasOwn(index.areasByKey, key) ? (index.areasByKey[key] ?? []) : [];
}

export function findZipLocality(index: GeocoderIndex, postalCode: string | undefined): Locality | undefined {
    // A spreadsheet removes the leading zeros of a ZIP code.
    return postalCode ? findLocalities(index, postalCode.padStart(5, '0'))[0] : undefined;
}
