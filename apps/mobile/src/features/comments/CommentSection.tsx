import { TYPE_SCALE } from '@corporate-card/core/design-tokens';
import { MAX_COMMENT_LENGTH } from '@corporate-card/core/limits';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Panel } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { getTextStyle, Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { useTextInputProps } from '../../ui/use-text-input-props';
import { CommentStatus } from './CommentStatus';
import { useCommentEditor } from './use-comment-editor';

// Extends one line to a full touch target. Negative margins keep it out of the layout.
const INPUT_PADDING = (MIN_TOUCH_SIZE - TYPE_SCALE.body.lineHeight) / 2;

/** A draft whose transaction was exported first. It can no longer be saved, but it can be copied. */
function UnsavedDraft({ text, onDiscard }: { text: string; onDiscard: () => void }) {
  const { t } = useTranslation('comments');
  const styles = useStyles();
  const { clipboard } = useServices();

  async function copyDraft() {
    await clipboard.copyText(text);
    showToast({ tone: 'success', message: t('copied') });
  }

  return (
    <>
      <Notice tone="warning" title={t('unsavedDraft')} message={text} />
      <View style={styles.actions}>
        <Button size="small" variant="plain" label={t('discard')} onPress={onDiscard} />
        <Button size="small" variant="secondary" label={t('copy')} onPress={() => void copyDraft()} />
      </View>
    </>
  );
}

export function CommentSection({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('comments');
  const styles = useStyles();
  const inputProps = useTextInputProps();
  const editor = useCommentEditor(transaction);
  const [hasSaved, setHasSaved] = useState(false);
  const isExported = transaction.exportedAt !== null;
  const isEditing = editor.hasChanges && !isExported;
  const hasStatus = editor.queuedComment !== undefined || (hasSaved && !isExported);
  const counterValues = { length: editor.length, limit: MAX_COMMENT_LENGTH };

  function handleSave() {
    Keyboard.dismiss();
    editor.saveComment();
    setHasSaved(true);
  }

  return (
    <Panel>
      <View style={styles.header}>
        <Text role="heading" weight={600}>
          {t('title')}
        </Text>
        {!isExported && (
          <Text
            aria-label={t('counterLabel', counterValues)}
            variant="secondary"
            color={editor.isValid ? 'secondary' : 'danger'}
            isTabular
          >
            {t('counter', counterValues)}
          </Text>
        )}
      </View>
      {/* No maxLength: it would silently cut pasted text. */}
      <TextInput
        {...inputProps}
        aria-label={t('title')}
        multiline
        scrollEnabled={false}
        editable={!isExported}
        value={isExported ? (transaction.comment ?? '') : editor.text}
        placeholder={t(isExported ? 'none' : 'placeholder')}
        onChangeText={editor.changeText}
        style={[styles.input, isExported && styles.lockedInput]}
      />
      {isEditing && !editor.isValid && <FieldError message={t('tooLong', counterValues)} />}
      {isEditing && (
        <View style={styles.actions}>
          <Button size="small" variant="plain" label={t('discard')} onPress={editor.discardDraft} />
          <Button size="small" label={t('save')} isDisabled={!editor.isValid} onPress={handleSave} />
        </View>
      )}
      {hasStatus && !editor.hasChanges && <CommentStatus queuedComment={editor.queuedComment} />}
      {isExported && editor.hasChanges && <UnsavedDraft text={editor.text} onDiscard={editor.discardDraft} />}
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  input: {
    ...getTextStyle('body'),
    marginTop: -INPUT_PADDING - 4,
    marginBottom: -INPUT_PADDING,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingHorizontal: 0,
    color: colors.text,
    textAlignVertical: 'top',
  },
  lockedInput: { color: colors.secondary },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
}));
