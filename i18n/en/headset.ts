export const headset = {};
