export const emergencies = {};
