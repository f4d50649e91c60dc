import { DomainError } from '../../errors.ts';

export function assertLimitIsHigher(fieldName: string, limitMinor: number, currentLimitMinor: number): void {
  if (limitMinor <= currentLimitMinor) {
    throw new DomainError(
      'limit_not_higher',
      `${fieldName} must exceed the card's limit of ${currentLimitMinor}, received ${limitMinor}`,
    );
  }
}
