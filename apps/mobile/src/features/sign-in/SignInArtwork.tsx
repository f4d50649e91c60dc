import { StyleSheet, View } from 'react-native';
import { CardSurface } from '../../ui/CardSurface';

/** Two overlapping card faces. */
export function SignInArtwork() {
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={[styles.card, styles.backCard]}>
        <CardSurface face="physical">{null}</CardSurface>
      </View>
      <View style={[styles.card, styles.frontCard]}>
        <CardSurface face="virtual">{null}</CardSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 176, maxHeight: 250, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', width: 184 },
  backCard: { transform: [{ translateX: -22 }, { translateY: -16 }, { rotate: '-11deg' }] },
  frontCard: { transform: [{ translateX: 18 }, { translateY: 14 }, { rotate: '6deg' }] },
});
