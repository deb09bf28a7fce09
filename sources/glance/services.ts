export type GlanceServices = object;
