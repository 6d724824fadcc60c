import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {findChromium} from '../dev/stack/findChromium';
import {closeIconName, tabIconNames} from '../dev/standIns/navigation/iconNames';

const ICON_SIZE = 24;
const fontPath = require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const outputDirectory = path.join(__dirname, '../assets/icons');

/** Renders the PNG files for the native tab bar and top bar, which cannot draw glyphs from an icon font. */
async function renderNavigationIcons(): Promise<void> {
    const tabIcons = Object.values(tabIconNames).flatMap(({icon, selectedIcon}) => [icon, selectedIcon]);
    const fontData = await readFile(fontPath, 'base64');
    const browser = await chromium.launch({executablePath: findChromium()});

    for (const scale of [1, 2, 3]) {
        const page = await browser.newPage({viewport: {width: ICON_SIZE, height: ICON_SIZE}, deviceScaleFactor: scale});
        await page.setContent(`<style>
            @font-face {font-family: Icons; src: url(data:font/ttf;base64,${fontData})}
            body {margin: 0; font: ${ICON_SIZE}px/1 Icons; color: black}
        </style>`);
        await page.evaluate(() => document.fonts.load('1px Icons'));
        for (const name of new Set([closeIconName, ...tabIcons] as const)) {
            await page.evaluate(glyph => document.body.replaceChildren(glyph), String.fromCodePoint(glyphMap[name]));
            const fileName = scale === 1 ? `${name}.png` : `${name}@${scale}x.png`;
            await writeFile(path.join(outputDirectory, fileName), await page.screenshot({omitBackground: true}));
        }
    }
    await browser.close();
}

void renderNavigationIcons();
