import { getCountryName, listCountries } from '@corporate-card/core/countries';
import { requiresState } from '@corporate-card/core/us-states';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n/use-locale';
import { DetailRow } from '../ui/DetailRow';
import { Group } from '../ui/Group';
import { SECTION_GAP, useIsLargeText } from '../ui/theme';
import { useChoice } from '../ui/use-prompt';
import type { AddressValues } from './address-input';
import { FormTextField } from './FormTextField';

/** Edits the `address` field of the enclosing FormProvider. */
export function AddressFields() {
  const { t } = useTranslation('forms');
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const choose = useChoice();
  const { control, setFocus, setValue } = useFormContext<{ address: AddressValues }>();
  const { field: countryField } = useController({ control, name: 'address.country' });
  const hasState = requiresState(countryField.value);
  const lineProps = { control, autoCorrect: false, autoCapitalize: 'words', returnKeyType: 'done' } as const;

  async function chooseCountry() {
    const options = listCountries(locale).map(({ code, name }) => ({ value: code, label: name }));
    const isSelected = ({ value }: { value: string }) => value === countryField.value;
    const country = await choose({
      title: t('address.country'),
      // The list is longer than the sheet, so the selected country comes first.
      options: [...options.filter(isSelected), ...options.filter((option) => !isSelected(option))],
      value: countryField.value,
    });
    if (!country) return;
    countryField.onChange(country);
    if (!requiresState(country)) setValue('address.state', '');
  }

  return (
    <View style={styles.fields}>
      <FormTextField
        {...lineProps}
        name="address.line1"
        label={t('address.line1')}
        autoComplete="address-line1"
        onNext={() => setFocus('address.line2')}
      />
      <FormTextField
        {...lineProps}
        name="address.line2"
        label={t('address.line2')}
        autoComplete="address-line2"
        onNext={() => setFocus('address.postalCode')}
      />
      <View style={isLargeText ? styles.fields : styles.columns}>
        <View style={!isLargeText && styles.postalCode}>
          <FormTextField
            {...lineProps}
            name="address.postalCode"
            label={t('address.postalCode')}
            autoComplete="postal-code"
            autoCapitalize="characters"
            onNext={() => setFocus('address.city')}
          />
        </View>
        <View style={!isLargeText && styles.city}>
          <FormTextField
            {...lineProps}
            name="address.city"
            label={t('address.city')}
            autoComplete="postal-address-locality"
            textContentType="addressCity"
            onNext={hasState ? () => setFocus('address.state') : undefined}
          />
        </View>
      </View>
      {hasState && (
        <FormTextField
          {...lineProps}
          name="address.state"
          label={t('address.state')}
          autoComplete="postal-address-region"
          textContentType="addressState"
        />
      )}
      <Group>
        <DetailRow
          label={t('address.country')}
          value={getCountryName(countryField.value, locale)}
          onPress={() => void chooseCountry()}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SECTION_GAP },
  columns: { flexDirection: 'row', gap: SECTION_GAP },
  postalCode: { flex: 2 },
  city: { flex: 3 },
});
