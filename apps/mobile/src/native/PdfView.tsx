import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../services/pdf-view';

/** Android's PdfRenderer throws a SecurityException for a PDF with a password, and the library does not catch it. */
async function assertRenderable(uri: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  // The trailer of an encrypted PDF is plain text and has the key /Encrypt.
  const content = await new File(uri).text();
  if (content.includes('/Encrypt')) throw new Error(`The PDF at ${uri} is encrypted`);
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const [renderableUri, setRenderableUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    assertRenderable(uri).then(
      () => setRenderableUri(uri),
      () => reportError(),
    );
  }, [uri]);

  if (renderableUri !== uri) return null;
  return <PdfRendererView source={uri} onError={onError} style={styles.view} />;
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
