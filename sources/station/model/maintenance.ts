export interface MaintenanceControl {
    /** Resolves when the station has agreed, just before it goes down. `connection.restarts` follows it from there. */
    restart(): Promise<void>;
}
