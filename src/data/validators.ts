import {translateMessage} from '@/i18n';

/** Returns a react-hook-form validator for text that has `minLength` characters once trimmed. */
export function createLengthValidator({minLength}: {minLength: number}) {
  return (text: string): true | string =>
    text.trim().length >= minLength ||
    translateMessage('common.tooShort', {count: minLength});
}
