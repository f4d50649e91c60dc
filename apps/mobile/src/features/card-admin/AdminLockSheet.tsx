import { lockCard } from '@corporate-card/core/client/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { Group } from '../../ui/Group';
import { SwitchRow } from '../../ui/SwitchRow';
import { GROUP_PADDING } from '../../ui/theme';
import { CardLoader } from '../cards/CardLoader';
import { RestrictCardSheet } from '../cards/RestrictCardSheet';
import { formatMaskedNumber } from '../cards/use-card-name';

export function AdminLockSheet({ route }: RootScreenProps<'AdminLock'>) {
  const { cardId } = route.params;
  const { t } = useTranslation(['cardAdmin', 'cards']);
  const api = useApi();
  const [isAdminLock, setIsAdminLock] = useState(false);

  return (
    <CardLoader cardId={cardId}>
      {(card) => (
        <RestrictCardSheet
          title={t('lock.title', { number: formatMaskedNumber(card) })}
          message={t('lock.message', { name: card.holderName })}
          confirmLabel={t('lock.confirm')}
          successMessage={t('cards:lock.locked')}
          restrictCard={() => lockCard(api, cardId, { isAdminLock })}
        >
          <View style={styles.option}>
            <Group>
              <SwitchRow title={t('lock.adminOnly')} value={isAdminLock} onValueChange={setIsAdminLock} />
            </Group>
          </View>
        </RestrictCardSheet>
      )}
    </CardLoader>
  );
}

// Aligns the row's content with the sheet's text.
const styles = StyleSheet.create({ option: { marginHorizontal: -GROUP_PADDING } });
