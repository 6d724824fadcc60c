import {screen, within} from '@testing-library/react-native';

import {Button} from '../../src/components/Button';
import {DonationCard} from '../../src/components/DonationCard';
import {renderWithUi} from './renderWithUi';

function renderCard(props) {
    renderWithUi(
        <DonationCard title="Greek yogurt" category="dairy" lines={[{text: '18 kg'}]} onPress={jest.fn()} {...props} />,
    );
}

test('is named by its title, status and lines', () => {
    renderCard({status: 'picked_up'});

    expect(screen.getByRole('button', {name: 'Greek yogurt, In transit, 18 kg'})).toBeOnTheScreen();
});

test('keeps the trailing action outside the pressable area', () => {
    renderCard({trailingAction: <Button label="Claim" onPress={jest.fn()} />});

    const card = screen.getByRole('button', {name: 'Greek yogurt, 18 kg'});

    expect(screen.getByRole('button', {name: 'Claim'})).toBeOnTheScreen();
    expect(within(card).queryByText('Claim')).toBeNull();
});

test.each([
    ['open', 1],
    ['picked_up', 4],
    ['delivered', 5],
    ['cancelled', 0],
])('shows the status %s as %i of 5 steps', (status, expectedStepCount) => {
    renderCard({status, hasProgress: true});

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: expectedStepCount, max: 5});
});
