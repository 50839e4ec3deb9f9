import type {ComponentProps} from 'react';
import type Picker from '@react-native-community/datetimepicker';
import './datetimepicker.css';

/** Picks a time of day, in the device's zone. */
export default function DateTimePicker(props: ComponentProps<typeof Picker>) {
    function report(time: string) {
        const date = new Date(props.value);
        const [hours, minutes] = time.split(':').map(Number);
        const nativeEvent = {timestamp: date.setHours(hours!, minutes), utcOffset: -date.getTimezoneOffset()};
        props.onValueChange?.({nativeEvent}, date);
    }
    return (
        <input
            type="time"
            className="time-picker"
            aria-label={props.accessibilityLabel}
            defaultValue={props.value.toTimeString().slice(0, 5)}
            onChange={({target}) => target.value && report(target.value)}
        />
    );
}
