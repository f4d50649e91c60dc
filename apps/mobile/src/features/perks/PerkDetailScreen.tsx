import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useLocale } from '../../i18n/use-locale';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { EmptyState } from '../../ui/EmptyState';
import { FittedText } from '../../ui/FittedText';
import { Footnote } from '../../ui/Footnote';
import { FormScreen } from '../../ui/FormScreen';
import { Panel } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { PromoCode } from './PromoCode';
import { usePerks } from './use-perks';

export function PerkDetailScreen({ route }: RootScreenProps<'PerkDetail'>) {
  const { t } = useTranslation('perks');
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { links } = useServices();
  const perk = usePerks().data?.find(({ id }) => id === route.params.perkId);
  if (!perk) return <EmptyState illustration="gift" title={t('ended')} />;

  const { url, promoCode, validUntil } = perk;
  const { title, benefit, description } = perk.texts[locale];

  return (
    <FormScreen
      footer={url && <Button label={t('redeem')} icon={ExternalLink} onPress={() => links.openUrl(url)} />}
    >
      <View style={styles.header}>
        <CategoryIcon category={perk.category} size={60} />
        <View style={styles.titles}>
          <Text color="secondary" isCentered>
            {perk.partnerName}
          </Text>
          <FittedText role="heading" variant="title" isCentered>
            {title}
          </FittedText>
        </View>
        <Badge tone="positive" label={benefit} />
      </View>
      {promoCode ? <PromoCode code={promoCode} /> : null}
      <Panel>
        <Text>{description}</Text>
      </Panel>
      {validUntil && <Footnote>{t('validUntil', { date: formatDate(validUntil, 'date') })}</Footnote>}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 12, paddingBottom: 12 },
  titles: { alignSelf: 'stretch' },
});
