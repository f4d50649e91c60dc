import { APP_TOURS } from './app-tours.ts';
import { DOWNLOAD_TOURS } from './download-tours.ts';
import { MONTH_END_TOURS } from './month-end-tours.ts';
import { ONBOARDING_TOURS } from './onboarding-tours.ts';
import { SETUP_TOURS } from './setup-tours.ts';
import { SIGN_IN_TOURS } from './sign-in-tours.ts';
import { TEAM_TOURS } from './team-tours.ts';

// A tour navigates through related states of the app, and calls `inspectState(page, name)` in each of them.

export const ACCOUNT_TOURS = [...APP_TOURS, ...ONBOARDING_TOURS, ...SIGN_IN_TOURS, ...TEAM_TOURS];
export const ACCOUNTING_TOURS = [...MONTH_END_TOURS, ...DOWNLOAD_TOURS, ...SETUP_TOURS];
