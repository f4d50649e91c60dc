import { RADII } from '@corporate-card/core/design-tokens';
import type { SheetService } from '../services/sheets';

export const sheets: SheetService = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: RADII.sheet,
    sheetGrabberVisible: true,
  },
};
