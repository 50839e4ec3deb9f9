/** The one piece of SQL that the stores spell differently. */
export interface StoreTypes {
    /** A primary key that counts up by itself. */
    serialKey: string;
}

export type Statements = (types: StoreTypes) => string[];
