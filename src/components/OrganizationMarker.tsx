import {useAppTheme} from '../styles/theme';
import {Icon} from './Icon';
import {MarkerDisc} from './MarkerDisc';

export function OrganizationMarker() {
    const {colors} = useAppTheme();

    return (
        <MarkerDisc color={colors.primary}>
            <Icon name="heart" size={14} tone="onPrimary" />
        </MarkerDisc>
    );
}
