export const builtInServer = location.origin;
