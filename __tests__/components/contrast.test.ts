import {darkColors, darkTones, lightColors, lightTones} from '../../src/styles/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

const TEXT_PAIRS = [
    ...['text', 'secondaryText', 'primary', 'error'].flatMap(text => [
        [text, 'background'],
        [text, 'surface'],
    ]),
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onError', 'error'],
    ['onBrandSecondary', 'brand'],
    ['accent', 'brand'],
    ['onInverseSurface', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
    const [red, green, blue] = [1, 3, 5]
        .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
    const luminances = hexColors.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['light', lightColors, lightTones],
    ['dark', darkColors, darkTones],
])('the %s scheme', (_scheme, colors, tones) => {
    test.each(TEXT_PAIRS)('has AA contrast for %s on %s', (text, background) => {
        expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(Object.keys(tones))('has AA contrast for the %s tone', tone => {
        expect(calculateContrast(tones[tone].text, tones[tone].background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('has AA contrast for a field outline', () => {
        expect(calculateContrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
    });
});
