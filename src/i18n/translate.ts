import {I18n} from 'i18n-js';

import * as en from './en';
import * as ru from './ru';
import type {
  Language,
  LanguagePreference,
  MessagePath,
  Translation,
} from './types';

export type MessageKey = MessagePath<typeof en>;

type MessageParameters = Record<string, string | number>;

const russianMessages: Translation<typeof en> = ru;

const i18n = new I18n({en: {...en}, ru: {...russianMessages}});

// Hermes has no Intl.PluralRules.
function getRussianPluralCategory(count: number): 'one' | 'few' | 'many' {
  const lastDigit = Math.abs(count) % 10;
  const lastTwoDigits = Math.abs(count) % 100;
  if (lastTwoDigits >= 11 && lastTwoDigits <= 14) {
    return 'many';
  }
  if (lastDigit === 1) {
    return 'one';
  }
  return lastDigit >= 2 && lastDigit <= 4 ? 'few' : 'many';
}

i18n.pluralization.register('ru', (_i18n, count) => [
  getRussianPluralCategory(count),
]);

// One pass, so that a placeholder inside a parameter value stays literal text.
i18n.interpolate = (_i18n, message, parameters) =>
  message.replace(/{{(\w+)}}/g, (_placeholder, name: string) =>
    String(parameters[name]),
  );

/** Translates `key`; `parameters.count` selects the plural form. */
export function translateMessage(
  key: MessageKey,
  parameters?: MessageParameters,
): string {
  return i18n.t(key, parameters);
}

export function getLanguage(): Language {
  return i18n.locale === 'ru' ? 'ru' : 'en';
}

export function setLanguage(language: Language): void {
  i18n.locale = language;
}

export function subscribeToLanguage(listener: () => void): () => void {
  return i18n.onChange(listener);
}

/** `deviceLanguage` is a language code or a BCP 47 tag such as `ru-KZ`. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguage: string,
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceLanguage.split('-')[0] === 'ru' ? 'ru' : 'en';
}
