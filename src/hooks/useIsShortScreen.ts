import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
}
