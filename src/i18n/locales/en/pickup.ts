export const pickup = {};
