import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {MonthCalendar} from '../../src/screens/Driver/MonthCalendar';
import {renderWithUi} from '../components/renderWithUi';

test.each([
    ['the whole month on a 390 dp phone', {width: 390, fontScale: 1}, 31],
    ['the remaining days on a 320 dp phone', {width: 320, fontScale: 1}, 21],
    ['the remaining days at 200% text', {width: 390, fontScale: 2}, 21],
])('shows %s', (_description, window, expectedDayCount) => {
    Dimensions.set({window: {...Dimensions.get('window'), ...window}});

    renderWithUi(<MonthCalendar today="2027-01-11" selectedDates={[]} datesWithStops={[]} onToggle={jest.fn()} />);

    expect(screen.getAllByRole('checkbox')).toHaveLength(expectedDayCount);
});
