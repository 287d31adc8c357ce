import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/games/Artwork';
import { SCENERIES, SCENERY_VIEW_BOX } from './sceneries';

/** Fills its parent with a gem's landscape. With `horizon`, the ground starts at that height. */
export function Scenery({ gem, horizon = '100%' }) {
  const { sky, ground, layers } = SCENERIES[gem];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>
      <LinearGradient colors={sky} style={[styles.sky, { height: horizon }]}>
        <View style={styles.landscape}>
          <Artwork layers={layers} viewBox={SCENERY_VIEW_BOX} />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { justifyContent: 'flex-end', overflow: 'hidden' },
  landscape: { width: '100%', aspectRatio: 400 / 140, marginBottom: -1 },
});
