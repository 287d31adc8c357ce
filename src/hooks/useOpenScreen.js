import { useNavigation } from '@react-navigation/native';
import { TAB_NAMES, resolveLink } from '../navigation/linking';

/** Returns `openScreen(name, params)` and `openLink(link)`, which reach a tab from any screen. */
export function useOpenScreen() {
  const navigation = useNavigation();

  function openScreen(name, params) {
    if (TAB_NAMES.includes(name))
      navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    else navigation.navigate(name, params);
  }

  function openLink(link) {
    const route = resolveLink(link);
    if (route) openScreen(route.name, route.params);
  }
  return { openScreen, openLink };
}
