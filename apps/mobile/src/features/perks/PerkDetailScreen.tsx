import Copy from 'lucide-react-native/icons/copy';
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
import { DetailRow } from '../../ui/DetailRow';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast-store';
import { usePerks } from './use-perks';

export function PerkDetailScreen({ route }: RootScreenProps<'PerkDetail'>) {
  const { t } = useTranslation('perks');
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { links, clipboard } = useServices();
  const perk = usePerks().data?.find(({ id }) => id === route.params.perkId);
  if (!perk) return <EmptyState illustration="gift" title={t('ended')} />;

  const { url, promoCode, validUntil } = perk;
  const { title, benefit, description } = perk.texts[locale];

  async function copyCode(code: string) {
    await clipboard.copyText(code);
    showToast({ tone: 'success', message: t('codeCopied') });
  }

  return (
    <FormScreen
      footer={url && <Button label={t('redeem')} icon={ExternalLink} onPress={() => links.openUrl(url)} />}
    >
      <View style={styles.header}>
        <CategoryIcon category={perk.category} size={60} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Badge tone="positive" label={benefit} />
        <Text color="secondary" isCentered>
          {description}
        </Text>
      </View>
      {promoCode ? (
        <Group>
          <Row
            title={promoCode}
            subtitle={t('code')}
            accessibilityLabel={t('copyCode', { code: promoCode })}
            icon={Copy}
            hasChevron={false}
            onPress={() => void copyCode(promoCode)}
          />
        </Group>
      ) : null}
      <Group>
        <DetailRow label={t('partner')} value={perk.partnerName} />
        {validUntil && <DetailRow label={t('validUntil')} value={formatDate(validUntil, 'date')} />}
      </Group>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', gap: 12, paddingBottom: 12 } });
