export interface ClipboardService {
  /** `isSensitive` hides the text in Android's clipboard preview and keyboard suggestions. */
  copyText: (text: string, options?: { isSensitive: boolean }) => Promise<void>;
}
