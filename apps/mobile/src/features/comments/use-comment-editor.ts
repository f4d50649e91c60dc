import { getCommentLength, normalizeComment } from '@corporate-card/core/comment-text';
import { MAX_COMMENT_LENGTH } from '@corporate-card/core/limits';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { string } from 'yup';
import type { QueuedComment } from '../upload-queue/upload-store';
import { useUploadQueue, useUploadStore } from '../upload-queue/use-upload-queue';

const commentSchema = string()
  .defined()
  .test('maxLength', (comment) => getCommentLength(comment) <= MAX_COMMENT_LENGTH);

/** The text is the draft if there is one, else the queued comment, else the server's. */
export function useCommentEditor({ id, comment }: Transaction) {
  const queue = useUploadQueue();
  const draft = useUploadStore(({ drafts }) => drafts[id]);
  const queuedComment = useUploadStore(({ items }) =>
    items.find((item): item is QueuedComment => item.type === 'comment' && item.transactionId === id),
  );
  const savedText = queuedComment?.comment ?? comment ?? '';
  const text = draft ?? savedText;
  const normalizedText = normalizeComment(text);

  return {
    text,
    queuedComment,
    length: getCommentLength(normalizedText),
    isValid: commentSchema.isValidSync(normalizedText),
    hasChanges: normalizedText !== savedText,
    changeText: (nextText: string) => queue.setDraft(id, nextText === savedText ? null : nextText),
    saveComment: () => queue.addComment(id, normalizedText),
    discardDraft: () => queue.setDraft(id, null),
  };
}
