export const lightMapColors = {
    land: '#EDF0E2',
    park: '#D3E8CB',
    water: '#C9E1EC',
    road: '#FFFFFF',
    label: '#5A6862',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
    land: '#1C2723',
    park: '#1F3A2C',
    water: '#17303D',
    road: '#33413B',
    label: '#A3B2AB',
};

/** Google Maps style rules. Business and transit icons are hidden because they compete with the app's markers. */
function createMapStyle(colors: MapColors) {
    return [
        {elementType: 'geometry', stylers: [{color: colors.land}]},
        {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
        {elementType: 'labels.text.fill', stylers: [{color: colors.label}]},
        {elementType: 'labels.text.stroke', stylers: [{color: colors.land}]},
        {featureType: 'poi.business', stylers: [{visibility: 'off'}]},
        {featureType: 'transit', stylers: [{visibility: 'off'}]},
        {featureType: 'poi.park', elementType: 'geometry', stylers: [{color: colors.park}]},
        {featureType: 'road', elementType: 'geometry', stylers: [{color: colors.road}]},
        {featureType: 'water', elementType: 'geometry', stylers: [{color: colors.water}]},
    ];
}

export const lightMapStyle = createMapStyle(lightMapColors);
export const darkMapStyle = createMapStyle(darkMapColors);
