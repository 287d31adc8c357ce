import { View } from 'react-native';
import { DarkScene } from '../DarkScene';
import { Screen } from '../ui';
import { Confetti } from './Confetti';

/** A Screen that is dark in both themes, because its `backdrop` is artwork. */
export function GameScreen({ hasConfetti = false, ...screenProps }) {
  return (
    <DarkScene>
      <View style={{ flex: 1 }}>
        <Screen {...screenProps} />
        {hasConfetti && <Confetti />}
      </View>
    </DarkScene>
  );
}
