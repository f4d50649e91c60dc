import type { Profile } from '@corporate-card/core/schemas/accounts';
import { createRequiredContext } from '../app/required-context';

export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');
