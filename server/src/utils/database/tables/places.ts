export interface PlaceTables {
    /** The covered towns. */
    area_towns: {
        /** INSEE's code for a commune, and the hyphenated name for a town that the operator has imported. */
        code: string;
        name: string;
        /** JSON: `string[]`. */
        postcodes: string;
        /** JSON: a GeoJSON MultiPolygon. */
        boundary: string | null;
    };
    area_districts: {town_code: string; folded_name: string; name: string; lat: number | null; lng: number | null};
    /** Imported centres, of covered towns or not. They replace the bundled ones. */
    town_centres: {code: string; lat: number; lng: number};
    /** One row, raised in the same transaction as any change to the tables above; caches are checked against it. */
    area_revision: {revision: number};
}
