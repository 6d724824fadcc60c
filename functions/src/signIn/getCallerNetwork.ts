import {isIPv6} from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** One subscriber controls a whole IPv6 /64, so the per-caller limit applies to that prefix. */
export function getCallerNetwork(ipAddress: string): string {
    const isIPv4Mapped = ipAddress.includes('.');
    if (!isIPv6(ipAddress) || isIPv4Mapped) {
        return ipAddress;
    }
    const [head = [], tail = []] = ipAddress.split('::').map(part => part.split(':').filter(Boolean));
    const groups = [...head, ...Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0'), ...tail];
    return groups
        .slice(0, IPV6_PREFIX_GROUP_COUNT)
        .map(group => parseInt(group, 16).toString(16))
        .join(':');
}
