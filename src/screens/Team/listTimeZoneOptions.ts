import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import type {Option} from '../../components/Option';

function formatCity(timeZone: string): string {
    return (timeZone.split('/').at(-1) ?? timeZone).replaceAll('_', ' ');
}

/** `timeZones` and the other zones of their countries, from west to east. Hermes cannot list the zones itself. */
export function listTimeZoneOptions(timeZones: string[]): Option<string>[] {
    const findZone = (name: string) => rawTimeZones.find(zone => zone.group.includes(name));
    const countryCodes = timeZones.map(
        name => (rawTimeZones.find(zone => zone.name === name) ?? findZone(name))?.countryCode,
    );
    const countryZoneNames = rawTimeZones
        .filter(zone => countryCodes.includes(zone.countryCode))
        .map(zone => zone.name);

    return [...new Set([...countryZoneNames, ...timeZones])].map(name => {
        const commonName = findZone(name)?.alternativeName;
        return {value: name, label: commonName ? `${commonName} (${formatCity(name)})` : formatCity(name)};
    });
}
