import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

/** On a short screen, artwork gives its space to the board, the rules and the score. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
