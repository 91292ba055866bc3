import { useWindowDimensions } from 'react-native';

/** The text size that the person has chosen, where 1 is the usual. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
