import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {PickerScreen} from './PickerScreen';

export type AddressScreenProps = {
    'Address/Picker': NoProps;
};

export const addressScreens: ScreenDefinitions<AddressScreenProps> = {
    'Address/Picker': {title: 'Address', presentation: 'modal', hasTopBar: true, getComponent: () => PickerScreen},
};
