import { useWindowDimensions } from 'react-native';
import { WIDE } from './theme';

/** Whether there is room for the side rail, and for boards and tables to spread out. */
export const useWide = () => useWindowDimensions().width >= WIDE;
