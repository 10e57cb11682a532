import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

export function useIsWideLayout() {
  return useWindowDimensions().width >= sizes.wideLayoutWidth;
}
