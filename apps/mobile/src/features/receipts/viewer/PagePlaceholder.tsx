import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../ui/ErrorState';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { SCREEN_MARGIN } from '../../../ui/theme';

const A4_ASPECT_RATIO = 0.707;

/** Shown while `query` has no data: its error, or the skeleton of a page. */
export function PagePlaceholder({ query }: { query: UseQueryResult }) {
  if (query.isError)
    return (
      <ScrollContent>
        <ErrorState query={query} />
      </ScrollContent>
    );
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
