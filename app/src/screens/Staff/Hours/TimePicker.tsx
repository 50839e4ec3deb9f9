import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {fromPickerDate, type TimePickerProps, toPickerDate} from './pickerTime';

/** On iOS the picker is a control that sits in the form. */
export function TimePicker({label, time, onChange}: TimePickerProps): ReactElement {
    return (
        <DateTimePicker
            mode="time"
            display="compact"
            accessibilityLabel={label}
            value={toPickerDate(time)}
            onValueChange={(_, date) => onChange(fromPickerDate(date))}
        />
    );
}
