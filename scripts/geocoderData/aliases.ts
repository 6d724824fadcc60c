/** Common country names that Intl.DisplayNames does not provide, by country code. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
    CZ: ['Czech Republic'],
    GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
    NL: ['The Netherlands', 'Holland'],
    TR: ['Turkey'],
    US: ['USA', 'United States of America'],
};

/** The data has one name per town. These are other common names of large cities, by country code and that name. */
export const TOWN_ALIASES: Record<string, Record<string, string[]>> = {
    AT: {Vienna: ['Wien']},
    BE: {Brussels: ['Bruxelles', 'Brussel'], Antwerpen: ['Antwerp']},
    CH: {Genève: ['Geneva'], Zürich: ['Zuerich']},
    CZ: {Prague: ['Praha']},
    DE: {Munich: ['München', 'Muenchen'], Köln: ['Cologne', 'Koeln'], 'Frankfurt am Main': ['Frankfurt']},
    DK: {Copenhagen: ['København']},
    IT: {Rome: ['Roma'], Milan: ['Milano'], Naples: ['Napoli'], Turin: ['Torino'], Florence: ['Firenze']},
    MX: {'Mexico City': ['Ciudad de México', 'CDMX']},
    NL: {'The Hague': ['Den Haag']},
    PL: {Warsaw: ['Warszawa']},
    PT: {Lisbon: ['Lisboa']},
    US: {'New York City': ['New York', 'NYC'], 'Washington, D.C.': ['Washington']},
};

/** Traditional abbreviations of US states, by postal abbreviation. */
export const STATE_ABBREVIATIONS: Record<string, string[]> = {
    AL: ['Ala'],
    AZ: ['Ariz'],
    AR: ['Ark'],
    CA: ['Calif', 'Cal'],
    CO: ['Colo'],
    CT: ['Conn'],
    DE: ['Del'],
    FL: ['Fla'],
    IL: ['Ill'],
    IN: ['Ind'],
    KS: ['Kan', 'Kans'],
    MA: ['Mass'],
    MI: ['Mich'],
    MN: ['Minn'],
    MS: ['Miss'],
    MT: ['Mont'],
    NE: ['Neb', 'Nebr'],
    NV: ['Nev'],
    OK: ['Okla'],
    OR: ['Ore'],
    PA: ['Penn', 'Penna'],
    TN: ['Tenn'],
    TX: ['Tex'],
    WA: ['Wash'],
    WV: ['W.Va.'],
    WI: ['Wis', 'Wisc'],
    WY: ['Wyo'],
};
