import {Switch} from 'react-native-paper';

import {spacing} from '../styles/tokens';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, isDisabled, ...rowProps}: SwitchRowProps) {
    return (
        <ListRow
            {...rowProps}
            trailing={
                <Switch
                    aria-label={rowProps.title}
                    value={value}
                    disabled={isDisabled}
                    hitSlop={spacing.md}
                    onValueChange={onChange}
                />
            }
        />
    );
}
