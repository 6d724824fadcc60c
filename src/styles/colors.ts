/** Colors that are the same in both schemes: the brand panel, and whatever lies on an illustration or a map. */
const fixedColors = {
    accent: '#F7C35A',
    onAccent: '#17241F',
    brand: '#0B5442',
    onBrand: '#FFFFFF',
    onBrandSecondary: '#CFE8DB',
    mapPin: '#FFFFFF',
    userLocation: '#2B7BE4',
    /** Behind the camera and the full-screen photo viewer. */
    media: '#000000',
    onMedia: '#FFFFFF',
    pressedOverlayOnFill: 'rgba(128, 150, 140, 0.35)',
    scrim: 'rgba(8, 14, 12, 0.6)',
    shadow: 'rgba(8, 14, 12, 0.22)',
    transparent: 'transparent',
};

export const lightColors = {
    ...fixedColors,
    background: '#FBF8F1',
    surface: '#FFFFFF',
    surfaceVariant: '#F1EADD',
    text: '#17241F',
    secondaryText: '#5A6862',
    divider: '#E7E2D6',
    outline: '#7F8B85',
    primary: '#0B5442',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DFF0E6',
    error: '#B23A12',
    onError: '#FFFFFF',
    errorContainer: '#FDE7DD',
    inverseSurface: '#37403C',
    onInverseSurface: '#FFFFFF',
    inversePrimary: '#9FE6C4',
    pressedOverlay: 'rgba(23, 36, 31, 0.1)',
    mapRadiusFill: 'rgba(47, 158, 107, 0.14)',
    mapRadiusStroke: '#2F9E6B',
};

export type AppColors = typeof lightColors;

export const darkColors: AppColors = {
    ...fixedColors,
    background: '#0F1714',
    surface: '#1A2521',
    surfaceVariant: '#26332E',
    text: '#EEF3EF',
    secondaryText: '#A3B2AB',
    divider: '#2B3833',
    outline: '#7F8B85',
    primary: '#7FD6AE',
    onPrimary: '#06281E',
    primaryContainer: '#1D3D31',
    error: '#FFAB8A',
    onError: '#3D1202',
    errorContainer: '#42211A',
    inverseSurface: '#3A4843',
    onInverseSurface: '#FFFFFF',
    inversePrimary: '#9FE6C4',
    pressedOverlay: 'rgba(238, 243, 239, 0.12)',
    mapRadiusFill: 'rgba(47, 158, 107, 0.18)',
    mapRadiusStroke: '#2F9E6B',
};

/** Background and text pairs for tags, status chips and notices. */
export const lightTones = {
    neutral: {background: '#ECE9E0', text: '#46524D'},
    warning: {background: '#FDF0CF', text: '#6E4A00'},
    info: {background: '#E0ECFB', text: '#1B4C8C'},
    violet: {background: '#ECE5FA', text: '#52359A'},
    orange: {background: '#FDE4D3', text: '#8F3A0A'},
    success: {background: '#DCF1E3', text: '#145C36'},
    error: {background: lightColors.errorContainer, text: '#9C300C'},
};

export type Tones = typeof lightTones;
export type Tone = keyof Tones;

export const darkTones: Tones = {
    neutral: {background: '#2B3833', text: '#C5D0CA'},
    warning: {background: '#3F3212', text: '#F7D58A'},
    info: {background: '#1A314D', text: '#B3D2FA'},
    violet: {background: '#312853', text: '#D3C4F7'},
    orange: {background: '#472A15', text: '#FCC49E'},
    success: {background: '#1A3D2A', text: '#A2E3BB'},
    error: {background: darkColors.errorContainer, text: '#FFBFA6'},
};

/** The illustrations are drawn for these tints, so the tiles stay light in the dark scheme. */
export const categoryColors = {
    prepared: '#FDE7D3',
    produce: '#E3F3DC',
    bakery: '#FBEFD5',
    dairy: '#DDEBF8',
    packaged: '#EBE5F8',
    frozen: '#D9F0F6',
    other: '#F1EADD',
};
