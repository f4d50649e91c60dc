import { createRequiredContext } from './required-context';

/** True while the app is in the foreground and no lock or privacy cover hides it. */
export const [IsAppVisibleContext, useIsAppVisible] = createRequiredContext<boolean>('IsAppVisibleContext');
