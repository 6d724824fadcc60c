import type {Address} from '../../entities/Address';
import type {ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {PickerScreen} from './PickerScreen';

export type AddressScreenProps = {
    'Address/Picker': {title: string; address?: Address | null; onSelect: (address: Address) => void};
};

export const addressScreens: ScreenDefinitions<AddressScreenProps> = {
    'Address/Picker': {title: 'Address', presentation: 'modal', hasTopBar: true, getComponent: () => PickerScreen},
};
