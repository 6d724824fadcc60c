import {getInitials} from '../../src/components/getInitials';

test.each([
    ['Sam Rivera', 'SR'],
    ['  maría  de la cruz ', 'MC'],
    ['Noor', 'N'],
    ['E\u0301lodie Ng', 'E\u0301N'],
    ['Олена Коваль', 'ОК'],
    ['𠮷田', '𠮷'],
    ['🍞 (Corner) Market', 'CM'],
    ['🍞', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});
