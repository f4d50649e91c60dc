import { RADII } from '@corporate-card/core/design-tokens';
import { MAX_SEARCH_LENGTH } from '@corporate-card/core/limits';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStylesHook, FONT_FAMILIES, MIN_TOUCH_SIZE } from './theme';
import { useTextInputProps } from './use-text-input-props';

interface SearchFieldProps {
  /** The placeholder and the accessible label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function SearchField({ label, value, onChangeText, onFocusChange }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const inputProps = useTextInputProps();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('clearSearch')}
          color="secondary"
          hasBackground={false}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.muted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    paddingHorizontal: 0,
    fontSize: 16,
    fontFamily: FONT_FAMILIES[400],
    color: colors.text,
  },
}));
