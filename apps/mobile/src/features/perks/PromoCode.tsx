import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Panel } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast-store';
import { Touchable } from '../../ui/Touchable';

export function PromoCode({ code }: { code: string }) {
  const { t } = useTranslation('perks');
  const { clipboard } = useServices();

  async function copyCode() {
    await clipboard.copyText(code);
    showToast({ tone: 'success', message: t('codeCopied') });
  }

  return (
    <Touchable aria-label={t('copyCode', { code })} onPress={() => void copyCode()}>
      <Panel style={styles.panel}>
        <View style={styles.texts}>
          <Text variant="secondary" color="secondary">
            {t('code')}
          </Text>
          <Text variant="subtitle" style={styles.code}>
            {code}
          </Text>
        </View>
        <Icon icon={Copy} color="primary" />
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  code: { letterSpacing: 1 },
});
