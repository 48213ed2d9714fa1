export * from './dates';
export * from './numbers';
export {
  getLanguage,
  resolveLanguage,
  setLanguage,
  translateMessage,
  type MessageKey,
} from './translate';
export type {Language, LanguagePreference} from './types';
export {useLanguage} from './useLanguage';
