import { RADII } from '@corporate-card/core/design-tokens';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function RequestCardTile() {
  const { t } = useTranslation('holderRequests');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('card.title')}
      onPress={() => navigation.navigate('RequestCard')}
      style={styles.tile}
    >
      <Icon icon={Plus} size={24} color="primary" />
      <Text variant="secondary" weight={600} color="primary" isCentered maxFontSizeMultiplier={1.3}>
        {t('card.title')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: 152,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 32,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: RADII.group,
  },
}));
