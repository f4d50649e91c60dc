import { replaceCard } from '@corporate-card/core/client/cards';
import type { Card, ReplaceCardInput } from '@corporate-card/core/schemas/cards';
import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { toAddress, toAddressValues, useAddressSchema } from '../../forms/address-input';
import { AddressFields } from '../../forms/AddressFields';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { useProfile } from '../../session/use-profile';
import { CardFace } from '../../ui/CardFace';
import { FormScreen } from '../../ui/FormScreen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { CardLoader } from './CardLoader';
import { useCardAction } from './use-card-action';
import { useSaveCard } from './use-cards';

function ReplaceCardForm({ card }: { card: Card }) {
  const { t } = useTranslation('cards');
  const api = useApi();
  const { company } = useProfile();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  const saveCard = useSaveCard();
  const form = useForm({
    resolver: yupResolver(object({ address: useAddressSchema() })),
    defaultValues: { address: toAddressValues(card.shippingAddress ?? company.address) },
  });
  const closeSavedForm = useDiscardConfirmation(form.formState.isDirty);
  const mutation = useCardAction((input: ReplaceCardInput) => replaceCard(api, card.id, input));
  const { type, nameOnCard, label } = card;
  // With little space, the preview would push the address that the button confirms out of view.
  const hasPreview = type === 'virtual' || !(isLargeText || isNarrowScreen);

  const submitForm = form.handleSubmit(({ address }) => {
    mutation.mutate(type === 'physical' ? { shippingAddress: toAddress(address) } : {}, {
      onSuccess: (replacement) => {
        saveCard({ ...card, replacementCardId: replacement.id });
        closeSavedForm();
        showToast({ tone: 'success', message: t(`replacement.${type}.done`) });
      },
    });
  });

  return (
    <FormScreen
      footer={
        <SubmitFooter label={t(`replacement.${type}.submit`)} mutation={mutation} onSubmit={submitForm} />
      }
    >
      {hasPreview && (
        <View style={styles.preview}>
          <CardFace card={{ type, nameOnCard, label, status: 'active' }} companyName={company.name} />
        </View>
      )}
      <Text color="secondary" isCentered={hasPreview}>
        {t('replacement.message')}
      </Text>
      {type === 'physical' && (
        <FormProvider {...form}>
          <SectionHeader title={t('replacement.address')} />
          <AddressFields />
        </FormProvider>
      )}
    </FormScreen>
  );
}

export function ReplaceCardScreen({ route }: RootScreenProps<'ReplaceCard'>) {
  return <CardLoader cardId={route.params.cardId}>{(card) => <ReplaceCardForm card={card} />}</CardLoader>;
}

const styles = StyleSheet.create({ preview: { width: 280, alignSelf: 'center', marginBottom: 4 } });
