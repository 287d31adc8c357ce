import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { ForcedScheme } from '../../theme';
import { Screen } from '../ui';
import { Confetti } from './Confetti';

/** A Screen that is dark in both themes, because its `backdrop` is artwork. */
export function GameScreen({ hasConfetti = false, ...screenProps }) {
  const isFocused = useIsFocused();
  return (
    <ForcedScheme value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={{ flex: 1 }}>
        <Screen {...screenProps} />
        {hasConfetti && <Confetti />}
      </View>
    </ForcedScheme>
  );
}
