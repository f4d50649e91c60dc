import { StyleSheet, View } from 'react-native';
import { CardsIllustration } from '../../ui/CardsIllustration';

export function SignInArtwork() {
  return (
    <View style={styles.artwork}>
      <CardsIllustration />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, maxHeight: 250, alignItems: 'center', justifyContent: 'center' },
});
