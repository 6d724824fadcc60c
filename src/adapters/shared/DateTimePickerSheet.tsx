import type {ReactNode} from 'react';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';

interface DateTimePickerSheetProps {
    title: string;
    onConfirm: () => void;
    onDismiss: () => void;
    children: ReactNode;
}

/** The frame around a picker that has no dialog of its own. */
export function DateTimePickerSheet({title, onConfirm, onDismiss, children}: DateTimePickerSheetProps) {
    return (
        <BottomSheet isVisible title={title} onClose={onDismiss} footer={<Button label="Done" onPress={onConfirm} />}>
            {children}
        </BottomSheet>
    );
}
