import {View} from 'react-native';

import {useAppTheme} from '../styles/theme';

export function Divider({inset = 0}: {inset?: number}) {
    const {colors} = useAppTheme();

    return <View style={{height: 1, marginHorizontal: inset, backgroundColor: colors.divider}} />;
}
