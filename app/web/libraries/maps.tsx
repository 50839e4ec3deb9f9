import {Children, createContext, isValidElement, type ReactNode, use, useState} from 'react';
import {View} from 'react-native';
import type {LatLng, MapMarkerProps, MapViewProps} from 'react-native-maps';
import './maps.css';

export const PROVIDER_GOOGLE = 'google';

const Points = createContext<LatLng[]>([]);

const pointsOf = (children: ReactNode) =>
    Children.toArray(children).flatMap(child =>
        isValidElement<MapMarkerProps>(child) ? [child.props.coordinate] : [],
    );

/** Where a point lies among all the markers, from 0 to 1. */
function share(point: LatLng, points: LatLng[], axis: keyof LatLng) {
    const values = points.map(each => each[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return least === most ? 0.5 : (point[axis] - least) / (most - least);
}

/** Plots the markers, north up and stretched to fit, with no tiles. */
export default function MapView({style, children}: MapViewProps) {
    return (
        <View style={style}>
            <div className="map" role="group" aria-label="Map">
                <div>
                    <Points value={pointsOf(children)}>{children}</Points>
                </div>
            </div>
        </View>
    );
}

export function Marker({coordinate, title, description, pinColor = '#D93025', onCalloutPress}: MapMarkerProps) {
    const points = use(Points);
    const [open, setOpen] = useState(false);
    const across = `${share(coordinate, points, 'longitude') * 100}%`;
    const position = {left: across, bottom: `${share(coordinate, points, 'latitude') * 100}%`};
    return (
        <div
            className="marker"
            style={position}
            onBlur={({currentTarget, relatedTarget}) => setOpen(currentTarget.contains(relatedTarget))}>
            <button
                className="control pin"
                aria-label={title}
                aria-expanded={open}
                style={{color: pinColor as string}}
                onClick={({currentTarget}) => {
                    currentTarget.focus();
                    setOpen(true);
                }}
            />
            {open && (
                <button
                    className="control callout"
                    style={{left: across, translate: `-${across}`}}
                    onMouseDown={press => press.preventDefault()}
                    onClick={() => onCalloutPress?.({} as never)}>
                    <strong>{title}</strong> {description}
                </button>
            )}
        </div>
    );
}
