import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useTheme } from './theme';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

/** Ends a list that has more pages. The button is for a page that failed to load by scrolling. */
export function PageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {query.isFetching ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.secondary} />
      ) : (
        <Button label={t('loadMore')} variant="secondary" size="small" onPress={() => loadNextPage(query)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 76, alignItems: 'center', justifyContent: 'center' },
});
