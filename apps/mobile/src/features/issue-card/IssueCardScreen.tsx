import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { transliterateName } from '@corporate-card/core/printed-name';
import type { Card } from '@corporate-card/core/schemas/cards';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddressFields } from '../../forms/AddressFields';
import { FormTextRow } from '../../forms/FormTextRow';
import { LimitField } from '../../forms/LimitField';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useHasArtwork } from '../../forms/use-has-artwork';
import type { RootScreenProps } from '../../navigation/routes';
import { useProfile } from '../../session/use-profile';
import { CardFace } from '../../ui/CardFace';
import { DetailRow } from '../../ui/DetailRow';
import { Footnote } from '../../ui/Footnote';
import { FormScreen } from '../../ui/FormScreen';
import { Group } from '../../ui/Group';
import { SectionHeader } from '../../ui/SectionHeader';
import { showToast } from '../../ui/toast-store';
import { CardTypeControl } from '../cards/CardTypeControl';
import { useIssuerUnavailableReason } from '../cards/use-card-action';
import { NameOnCardRow } from './NameOnCardRow';
import { useIssueCard } from './use-issue-card';
import { useIssueCardForm } from './use-issue-card-form';

export function IssueCardScreen({ route, navigation }: RootScreenProps<'IssueCard'>) {
  const { holder } = route.params;
  const { t } = useTranslation('issueCard');
  const { company } = useProfile();
  const { form, submitDraft } = useIssueCardForm(holder);
  const { control, formState } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  // A failed submit focuses the first invalid field in registration order, and NameOnCardRow mounts late.
  const { field: nameField } = useController({ control, name: 'nameOnCard' });
  const label = useWatch({ control, name: 'label' });
  const type = typeField.value;
  const hasArtwork = useHasArtwork();
  const mutation = useIssueCard();
  const issuerReason = useIssuerUnavailableReason();
  const closeSavedForm = useDiscardConfirmation(formState.isDirty);

  function handleIssued(card: Card) {
    closeSavedForm();
    showToast({ tone: 'success', message: t(`done.${card.type}`, { name: card.holderName }) });
  }

  return (
    <FormScreen
      footer={
        <SubmitFooter
          label={t(`submit.${type}`)}
          mutation={mutation}
          errorText={hasErrorCode(mutation.error, 'conflict') ? t('alreadyIssued') : null}
          disabledReason={issuerReason ?? (holder ? null : t('holderMissing'))}
          onSubmit={() => submitDraft((draft) => mutation.mutate(draft, { onSuccess: handleIssued }))}
        />
      }
    >
      <FormProvider {...form}>
        {hasArtwork && (
          <View style={styles.preview}>
            <CardFace
              card={{
                type,
                status: 'active',
                nameOnCard: transliterateName(nameField.value) || t('nameOnCard'),
                label: label.trim(),
              }}
              companyName={company.name}
            />
          </View>
        )}
        <CardTypeControl value={type} onChange={typeField.onChange} />
        <Group>
          <DetailRow
            label={t('holder')}
            value={holder?.name ?? t('chooseHolder')}
            valueColor={holder ? 'text' : 'primary'}
            onPress={() => navigation.navigate('ChooseHolder')}
          />
          {holder && <NameOnCardRow />}
          <FormTextRow
            control={control}
            name="label"
            label={t('label')}
            placeholder={t('labelPlaceholder')}
            returnKeyType="done"
          />
        </Group>
        <LimitField control={control} name="limit" label={t('limit')} />
        <Footnote>{t(`hints.${type}`)}</Footnote>
        {type === 'physical' && (
          <>
            <SectionHeader title={t('address')} />
            <AddressFields />
          </>
        )}
      </FormProvider>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: 284, alignSelf: 'center', marginBottom: 8 },
});
