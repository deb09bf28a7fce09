export type MaintenanceControl = object;
