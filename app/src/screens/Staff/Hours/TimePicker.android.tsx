import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {fromPickerDate, type TimePickerProps, toPickerDate} from './pickerTime';

/** On Android the picker is a dialog, which a button opens. */
export function TimePicker({label, time, onChange}: TimePickerProps): ReactElement {
    function open(): void {
        DateTimePickerAndroid.open({
            mode: 'time',
            is24Hour: true,
            value: toPickerDate(time),
            onValueChange: (_, date) => onChange(fromPickerDate(date)),
        });
    }
    return <Button title={time} aria-label={`${label} ${time}`} kind="outline" onPress={open} />;
}
