// A web app's server is the one that it came from.
export const withServerChoice = (routes) => routes;
