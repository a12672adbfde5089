import { useWindowDimensions } from 'react-native';

export const useShort = () => useWindowDimensions().height < 700;
