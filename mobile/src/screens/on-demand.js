// An installed app carries all its code.
export { SignedInNavigator } from './SignedInNavigator';
