/** Whether the station's bot would report an emergency, or the first thing that stands in the way. */
export type EmergencyCover =
    | 'covered'
    | 'noBot'
    | 'off'
    | 'noToken'
    | 'noChats'
    /** The config has no emergency settings, so the station also drops an emergency after 5 s. */
    | 'notConfigured'
    | 'excluded'
    | 'needsRestart';

export interface IntegrationControl {
    emergencyCover(): Promise<EmergencyCover>;
}
