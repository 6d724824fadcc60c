import {Dimensions} from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] > span, input, textarea';

/** On a phone, icons, native bars and text on a disc (`allowFontScaling={false}`) keep their size. */
function isScalable(element: HTMLElement): boolean {
    const {width, height} = element.parentElement?.style ?? {};
    const isOnDisc = Boolean(width) && width === height;
    const isIcon = getComputedStyle(element).fontFamily.includes('MaterialDesignIcons');
    return !isOnDisc && !isIcon && !element.closest('[data-testid=native-bar]');
}

function scaleText(element: HTMLElement, fontScale: number): void {
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
}

/** Applies the system's text size setting, which react-native-web lacks. `maxFontSizeMultiplier` is not emulated. */
export function emulateFontScale(fontScale: number): void {
    // Each resize replaces the dimensions. This listener is the first, so components read the assigned value.
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.addEventListener('change', ({window}) => Object.assign(window, {fontScale}));

    // React restores an element's own size when its variant changes, and then it is scaled again.
    const fontSizesByElement = new WeakMap<HTMLElement, string>();
    new MutationObserver(() => {
        for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
            if (fontSizesByElement.get(element) !== element.style.fontSize && isScalable(element)) {
                scaleText(element, fontScale);
            }
            fontSizesByElement.set(element, element.style.fontSize);
        }
    }).observe(document.body, {childList: true, subtree: true, attributeFilter: ['style']});
}
