import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

/** Fills its parent with the zoomable pages of a PDF file on this device. */
export type PdfViewComponent = ComponentType<PdfViewProps>;
