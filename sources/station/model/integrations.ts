export type IntegrationControl = object;
