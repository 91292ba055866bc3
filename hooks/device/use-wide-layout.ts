import { useWindowDimensions } from 'react-native';

import { wideBreakpoint } from '@/constants/theme';

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= wideBreakpoint;
}
