import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createIndexGeocoder} from '../../functions/src/geocoding/createIndexGeocoder';
import {buildGeocoderIndex} from '../../scripts/buildGeocoderIndex';
import {calculateDistanceKm} from '../../src/domain/calculateDistanceKm';

const indexDirectory = mkdtempSync(path.join(tmpdir(), 'geocoder-index-'));
const indexPath = path.join(indexDirectory, 'geocoderIndex.json');
// Created before the index file exists, which works only because the file is read on first use.
const geocoder = createIndexGeocoder(indexPath);

beforeAll(() => buildGeocoderIndex(indexPath));
afterAll(() => rmSync(indexDirectory, {recursive: true}));

function listLabels(text, countryCode = 'US') {
    return geocoder.geocode(text, countryCode).map(candidate => candidate.label);
}

test('returns the position and public town label of a ZIP code', () => {
    const [candidate] = geocoder.geocode('5200 Penn Avenue, Pittsburgh, PA 15224');

    expect(candidate.town).toBe('Pittsburgh, PA');
    expect(calculateDistanceKm(candidate, {lat: 40.4645, lng: -79.9397})).toBeLessThan(1);
});

test.each([
    '15224',
    '5200 penn ave pittsburgh pa 15224',
    '5200 PENN AVE\nPITTSBURGH, PENNSYLVANIA 15224\nUSA',
    '5200 Penn Ave, Pittsburgh, PA 15224-1234',
    '5200 Penn Ave, Pittsburgh, PA 15224 1234',
    '5200 Penn Ave, Pittsburgh, PA152241234',
    '5200 Penn Ave Apt 10001, Pittsburgh, PA 15224',
    '5200 Penn Ave, Pittsburgh, PA 15224, Suite 200',
    '5200 Penn Ave, Pittsburgh, PA 15224 back door',
    '10001 Penn Ave, Pittsburgh 15224 PA',
    '15224 Pittsburgh PA',
    '5200 Penn Ave, Pittsburg, PA 15224',
    '5200 Penn Ave, Pittsburgh, Allegheny County, PA 15224',
    '12 Oak Ct 15224',
])('resolves %j to its ZIP code', text => {
    expect(listLabels(text)).toEqual(['Pittsburgh, PA 15224']);
});

test.each(['Boston, MA 2116', 'Boston MA 2116-1234', 'Boston MA 21161234'])('restores the leading zero in %j', text => {
    expect(listLabels(text)).toEqual(['Boston, MA 02116']);
});

test.each([
    ['15224 Main St, Houston, TX', 'Houston, TX'],
    ['100 Washington Road, Pittsburgh', 'Pittsburgh, PA'],
    ['610 Clay St, Pittsburgh, PA 5215', 'Pittsburgh, PA'],
    ['Saint Louis Missouri', 'St. Louis, MO'],
    ['12 Main St St Paul MN', 'Saint Paul, MN'],
    ['canon city co', 'Cañon City, CO'],
    ['San José, Calif.', 'San Jose, CA'],
    ['MC Kees Rocks, PA', 'McKees Rocks, PA'],
    ['Charleston West Virginia', 'Charleston, WV'],
    ['350 5th Ave, New York', 'New York City, NY'],
    ['Atlanta, Georgia', 'Atlanta, GA'],
    ['Tbilisi, Georgia', 'Tbilisi, Georgia'],
    ['290 Bremner Blvd, Toronto, ON M5V 3L9', 'Toronto, ON'],
    ['Hauptstr. 5, 10115 Berlin, Deutschland', 'Berlin, Germany'],
    ['1 Briggate, Leeds, West Yorkshire, LS1 6HD, UK', 'Leeds, United Kingdom'],
])('resolves %j to its town', (text, expectedLabel) => {
    expect(listLabels(text)).toEqual([expectedLabel]);
});

test.each([
    ['Marienplatz 1 80331 München', 'DE', 'Munich, Germany'],
    ['10 Downing St, London SW1A 2AA', 'GB', 'London, United Kingdom'],
    ['Damrak 1, 1012 LG Amsterdam', 'NL', 'Amsterdam, Netherlands'],
    ['Av. Paulista 1000, Sao Paulo - SP, 01310-100', 'BR', 'São Paulo, Brazil'],
])('resolves %j with countryCode %s', (text, countryCode, expectedLabel) => {
    expect(listLabels(text, countryCode)).toEqual([expectedLabel]);
});

test('positions a large rural ZIP code near its town', () => {
    const [zipCandidate] = geocoder.geocode('Rosamond, CA 93560');
    const [townCandidate] = geocoder.geocode('Rosamond, CA');

    expect(calculateDistanceKm(zipCandidate, townCandidate)).toBeLessThan(6);
});

test('distinguishes a town from the state with the same name by its ZIP code', () => {
    expect(listLabels('12 Main St, Washington 20006')).toEqual(['Washington, DC 20006']);
    expect(listLabels('12 Main St, Washington 98101')).toEqual(['Seattle, WA 98101']);
});

test.each([
    '',
    'constructor',
    '15224 Main Street',
    'PO Box 15224',
    '100 Washington Road',
    '100 N Washington, PA',
    '12 Old Salem Ct',
    '2469 Via Campo, CA',
    '12 Main St, Nowhereville, PA',
    '12 Main St, Nowhereville, Indiana',
    '12 Main St, Nowhereville, OH 15224',
])('returns no candidate for %j', text => {
    expect(listLabels(text)).toEqual([]);
});

test('returns no candidate for text beyond the length limit', () => {
    expect(listLabels(`${'a '.repeat(300)}, Pittsburgh, PA`)).toEqual([]);
});

test('lists the towns that share a name, most populous first', () => {
    expect(listLabels('Springfield').slice(0, 3)).toEqual(['Springfield, MO', 'Springfield, MA', 'Springfield, IL']);
});

test('lists both readings when the ZIP code contradicts the town', () => {
    expect(listLabels('Pittsburgh, PA 19104')).toEqual(['Philadelphia, PA 19104', 'Pittsburgh, PA']);
});

test('adds a nearby town to labels that would be identical', () => {
    expect(listLabels('Oakland, PA')).toEqual(
        expect.arrayContaining(['Oakland, PA (near Johnstown)', 'Oakland, PA (near New Castle)']),
    );
});

test.each([
    [
        {lat: 40.46, lng: -79.92},
        {town: 'Pittsburgh, PA', countryCode: 'US'},
    ],
    [
        {lat: 48.85, lng: 2.35},
        {town: 'Paris, France', countryCode: 'FR'},
    ],
    [
        {lat: -16.8, lng: -179.99},
        {town: 'Labasa, Fiji', countryCode: 'FJ'},
    ],
    [{lat: 0, lng: -40}, null],
])('finds the nearest town to %j', (coordinates, expectedTown) => {
    expect(geocoder.findNearestTown(coordinates)).toEqual(expectedTown);
});
