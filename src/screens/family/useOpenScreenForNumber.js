import { setActiveNumber } from '../../hooks/useActiveNumber';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** Returns a function that makes `msisdn` the active number and opens a screen that follows it. */
export function useOpenScreenForNumber(msisdn) {
  const { openScreen } = useOpenScreen();
  return (screenName) => {
    setActiveNumber(msisdn);
    openScreen(screenName);
  };
}
