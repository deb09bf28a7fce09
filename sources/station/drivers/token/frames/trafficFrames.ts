export const trafficFrames = {};

export const trafficSnapshot = {};
