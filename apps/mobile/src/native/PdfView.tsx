import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../services/pdf-view';

export function PdfView({ uri, onError }: PdfViewProps) {
  return <PdfRendererView source={uri} onError={onError} style={styles.view} />;
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
