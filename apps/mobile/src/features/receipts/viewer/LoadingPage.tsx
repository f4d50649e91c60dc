import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../../ui/theme';

const A4_ASPECT_RATIO = 0.707;

export function LoadingPage() {
  return (
    <View style={styles.frame}>
      <Skeleton>
        <SkeletonBlock width="100%" aspectRatio={A4_ASPECT_RATIO} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
});
