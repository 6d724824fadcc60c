import type {Option} from './Option';

export interface PickerProps<Value extends string> {
    label: string;
    options: readonly Option<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
    placeholder?: string;
    isDisabled?: boolean;
    testID?: string;
}
