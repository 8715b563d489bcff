export interface DatePickerProps {
    /** Noon, local time, on the day shown first. */
    value: Date;
    label: string;
    onPick: (date: Date) => void;
    onCancel: () => void;
}
