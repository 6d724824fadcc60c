import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {PaperProvider} from 'react-native-paper';

import {NativeMapView} from '../../src/adapters/native/NativeMapView';
import {darkMapStyle} from '../../src/styles/mapStyles';
import {darkTheme} from '../../src/styles/theme';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
    const {createElement, useImperativeHandle} = require('react');
    function createMockView(name, getHandle) {
        return function MockView({ref, ...props}) {
            useImperativeHandle(ref, getHandle);
            return createElement(name, {...props, testID: name});
        };
    }
    return {
        __esModule: true,
        default: createMockView('map', () => ({animateToRegion: mockAnimateToRegion})),
        Marker: createMockView('marker', () => ({redraw: mockRedraw})),
        Circle: createMockView('circle', () => ({})),
    };
});

const pantry = {lat: 40.44, lng: -79.96};
const tapEvent = {nativeEvent: {coordinate: {latitude: 40.442, longitude: -79.961}}};

function buildMarker(coordinate, overrides = {}) {
    return {id: 'm1', coordinate, accessibilityLabel: 'Bread', content: null, ...overrides};
}

function renderMap(element) {
    render(element, {wrapper: ({children}) => <PaperProvider theme={darkTheme}>{children}</PaperProvider>});
    const map = screen.getByTestId('map');
    fireEvent(map, 'mapReady');
    mockAnimateToRegion.mockClear();
    return map;
}

function PinPicker() {
    const [coordinate, onChange] = useState(pantry);
    return <NativeMapView pin={{coordinate, onChange}} />;
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers();
});

test('uses the dark style with the dark theme', () => {
    expect(renderMap(<NativeMapView />).props.customMapStyle).toBe(darkMapStyle);
});

test('gives the circle its radius in meters', () => {
    renderMap(<NativeMapView circle={{center: pantry, radiusKm: 15}} />);

    expect(screen.getByTestId('circle').props.radius).toBe(15_000);
});

test('fits again when a marker moves', () => {
    renderMap(<NativeMapView markers={[buildMarker(pantry)]} />);

    screen.rerender(<NativeMapView markers={[buildMarker({lat: 41, lng: -80})]} />);

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({latitude: 41, longitude: -80});
});

test('keeps the camera when only the selection changes', () => {
    renderMap(<NativeMapView markers={[buildMarker(pantry)]} />);

    screen.rerender(<NativeMapView markers={[buildMarker({...pantry}, {isSelected: true})]} />);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('reports a press on a marker', () => {
    const onPress = jest.fn();
    renderMap(<NativeMapView markers={[buildMarker(pantry, {onPress})]} />);

    fireEvent.press(screen.getByTestId('marker'));

    expect(onPress).toHaveBeenCalledTimes(1);
});

test('stops tracking a marker once it is redrawn', () => {
    renderMap(<NativeMapView markers={[buildMarker(pantry)]} />);

    act(() => jest.runOnlyPendingTimers());

    expect(mockRedraw).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});

describe('pin picking', () => {
    test.each([
        ['map', 'press'],
        ['map', 'poiClick'],
        ['marker', 'dragEnd'],
    ])('moves the pin on the %s event %s', (testId, eventName) => {
        renderMap(<PinPicker />);

        fireEvent(screen.getByTestId(testId), eventName, tapEvent);

        expect(screen.getByTestId('marker').props.coordinate).toEqual(tapEvent.nativeEvent.coordinate);
    });

    test('keeps the camera when the user moves the pin', () => {
        fireEvent.press(renderMap(<PinPicker />), tapEvent);

        expect(mockAnimateToRegion).not.toHaveBeenCalled();
    });

    test('ignores the map press that Android sends with a marker press', () => {
        fireEvent.press(renderMap(<PinPicker />), {nativeEvent: {...tapEvent.nativeEvent, action: 'marker-press'}});

        expect(screen.getByTestId('marker').props.coordinate).toEqual({latitude: pantry.lat, longitude: pantry.lng});
    });

    test('follows a pin that the parent moves', () => {
        renderMap(<NativeMapView pin={{coordinate: pantry, onChange: jest.fn()}} />);

        screen.rerender(<NativeMapView pin={{coordinate: {lat: 41, lng: -80}, onChange: jest.fn()}} />);

        expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({latitude: 41, longitude: -80});
    });
});
