import type {ComponentType} from 'react';

export type DateTimePickerMode = 'datetime' | 'date' | 'time';

/** Instants are epoch milliseconds. */
export interface DateTimePickerProps {
    title: string;
    /** `date` keeps the time of day of `value`, and `time` keeps its date. */
    mode: DateTimePickerMode;
    value: number;
    /** The IANA zone in which the user reads and picks the wall-clock time. */
    timeZone: string;
    /** Limits the days on offer. Android cannot limit the time of day, so the form still validates the result. */
    minimum?: number;
    maximum?: number;
    onConfirm: (value: number) => void;
    onDismiss: () => void;
}

export interface DateTimePickerAdapter {
    /** A modal dialog that opens when mounted. Unmount it in `onConfirm` and `onDismiss`. */
    Dialog: ComponentType<DateTimePickerProps>;
}
