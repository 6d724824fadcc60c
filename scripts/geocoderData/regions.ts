export interface Region {
    countryCode: string;
    regionCode: string;
    name: string;
    /** The GeoNames first-level administrative code. */
    adminCode: string;
}

function buildRegions(countryCode: string, rows: [adminCode: string, regionCode: string, name: string][]): Region[] {
    return rows.map(([adminCode, regionCode, name]) => ({countryCode, regionCode, name, adminCode}));
}

/** Addresses in these countries name a region. The US states come from the ZIP code file. */
export const NON_US_REGIONS: Region[] = [
    ...buildRegions('CA', [
        ['01', 'AB', 'Alberta'],
        ['02', 'BC', 'British Columbia'],
        ['03', 'MB', 'Manitoba'],
        ['04', 'NB', 'New Brunswick'],
        ['05', 'NL', 'Newfoundland and Labrador'],
        ['07', 'NS', 'Nova Scotia'],
        ['08', 'ON', 'Ontario'],
        ['09', 'PE', 'Prince Edward Island'],
        ['10', 'QC', 'Quebec'],
        ['11', 'SK', 'Saskatchewan'],
        ['12', 'YT', 'Yukon'],
        ['13', 'NT', 'Northwest Territories'],
        ['14', 'NU', 'Nunavut'],
    ]),
    ...buildRegions('AU', [
        ['01', 'ACT', 'Australian Capital Territory'],
        ['02', 'NSW', 'New South Wales'],
        ['03', 'NT', 'Northern Territory'],
        ['04', 'QLD', 'Queensland'],
        ['05', 'SA', 'South Australia'],
        ['06', 'TAS', 'Tasmania'],
        ['07', 'VIC', 'Victoria'],
        ['08', 'WA', 'Western Australia'],
    ]),
];
