import {translateMessage} from '@/i18n';

import {schemaLimits} from '../api/generated/limits';

export const DISPLAY_NAME_LIMITS = schemaLimits.ProfileRequest.displayName;

/** A react-hook-form validator. */
export function validateDisplayName(text: string): true | string {
  return (
    text.trim().length >= DISPLAY_NAME_LIMITS.minLength ||
    translateMessage('signIn.profile.nameLength', DISPLAY_NAME_LIMITS)
  );
}
