import { StyleSheet, View } from 'react-native';
import { CardsIllustration } from '../../ui/CardsIllustration';

export function SignInArtwork() {
  return (
    <View style={styles.artwork}>
      <CardsIllustration />
    </View>
  );
}

/** Fits beside the title, so that the fields stay in view. */
export function CompactSignInArtwork() {
  return (
    <View style={styles.compactArtwork}>
      <CardsIllustration scale={0.3} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, maxHeight: 250, alignItems: 'center', justifyContent: 'center' },
  compactArtwork: { width: 72, alignItems: 'center' },
});
