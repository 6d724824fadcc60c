/** Each weight is its own family, named as its file. Android falls back to the system font if `fontWeight` is set. */
export const fontFamilies = {
    medium: 'PlusJakartaSans-Medium',
    bold: 'PlusJakartaSans-Bold',
    extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const textStyles = {
    display: {fontFamily: fontFamilies.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8},
    title: {fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6},
    headline: {fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
    section: {fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24},
    cardTitle: {fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22},
    input: {fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22},
    body: {fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21},
    bodyStrong: {fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21},
    label: {fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20},
    caption: {fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18},
    captionStrong: {fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18},
    tag: {fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16},
} as const;

export type TextVariant = keyof typeof textStyles;
