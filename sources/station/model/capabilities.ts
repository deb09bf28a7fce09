/** How stations differ, as plain data. Screens read these and never ask for the kind of station. */
export interface Capabilities {
    sdsAlphabet: 'unicode' | 'latin1';
    /** A kicked radio is told to register again, so only the whitelist keeps it off. */
    kickedRadiosReturn: boolean;
    /** The longest talkgroup name that a DGNA carries. */
    regroupNameLength: number;
    /** Whether the station passes on a radio's answer to a DGNA. */
    reportsRegroupAnswer: boolean;
    /** A queue sends each broadcast once to a talkgroup; a carousel repeats it to all radios. */
    broadcasts: 'queue' | 'carousel';
}
