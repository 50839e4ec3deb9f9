import {distanceKm, formatDistance, nearestFirst} from '../src/rules/distance';

const bordeaux = {lat: 44.8378, lng: -0.5792};
const pessac = {lat: 44.8067, lng: -0.6311};
const paris = {lat: 48.8566, lng: 2.3522};

test('Bordeaux is 499 km from Paris', () => {
    expect(distanceKm(bordeaux, paris)).toBeCloseTo(499.3, 0);
});

test('the radius is inclusive and unrounded, and the nearest comes first', () => {
    const edge = distanceKm(bordeaux, pessac);
    const within = radius => nearestFirst(bordeaux, [paris, pessac, bordeaux], radius).map(({item}) => item);
    expect(within(edge)).toEqual([bordeaux, pessac]);
    expect(within(edge - 1e-9)).toEqual([bordeaux]);
});

test('distances read in metres, then kilometres', () => {
    expect([0.234, 0.998, 5.36, 499.3].map(formatDistance)).toEqual(['230 m', '1.0 km', '5.4 km', '499 km']);
});
