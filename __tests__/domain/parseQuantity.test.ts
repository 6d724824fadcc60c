import {parseDecimal} from '../../src/domain/parseDecimal';
import {parseQuantity} from '../../src/domain/parseQuantity';

describe.each(['en-US', 'de-DE'])('in locale %s', locale => {
    test.each([
        ['12', 12],
        ['0', 0],
        ['2.5', 2.5],
        ['2,5', 2.5],
        [',5', 0.5],
        ['5.', 5],
        ['0,250', 0.25],
        ['1234,567', 1234.567],
        ['1,200.5', 1200.5],
        ['1.200,5', 1200.5],
        ['1,200,000', 1200000],
        ['1,20,000', 120000],
        ['1\u202f200', 1200],
        ['1’200.5', 1200.5],
        [' 7\u200e ', 7],
        ['１２．５', 12.5],
        ['١٫٢٠٠', 1.2],
    ])('parses %j as %d', (text, expectedQuantity) => {
        expect(parseQuantity(text, locale)).toBe(expectedQuantity);
    });

    test.each(['', '.', '-3', '5 kg', '2-3', '1/2', '1½', '2²', '1e3', '0x10', '1 2', '1.2.3', '1,20.5', '1,200,5'])(
        'rejects %j',
        text => {
            expect(parseQuantity(text, locale)).toBeNull();
        },
    );
});

test.each([
    ['1,200', 'en-US', 1200],
    ['1.200', 'en-US', 1.2],
    ['1,200', 'de-DE', 1.2],
    ['1.200', 'de_DE', 1200],
    ['1.200', 'es-ES', 1200],
    ['1,200', 'fr-FR', 1.2],
])('parses the ambiguous %j in locale %s as %d', (text, locale, expectedQuantity) => {
    expect(parseQuantity(text, locale)).toBe(expectedQuantity);
});

test('rejects an ambiguous separator that the locale does not use', () => {
    expect(parseQuantity('1.200', 'fr-FR')).toBeNull();
});

test.each([
    ['-18', -18],
    ['−18,5', -18.5],
    ['+4', 4],
    ['-0', 0],
    ['--4', null],
])('parseDecimal reads the sign of %j', (text, expectedValue) => {
    expect(parseDecimal(text, 'en-US')).toBe(expectedValue);
});
