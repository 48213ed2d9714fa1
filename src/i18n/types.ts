export type Language = 'en' | 'ru';

export type LanguagePreference = 'system' | Language;

interface EnglishPlural {
  one: string;
  other: string;
}

interface RussianPlural {
  one: string;
  few: string;
  many: string;
}

/** The shape that the Russian messages must have for the English `Source`. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends EnglishPlural
      ? RussianPlural
      : Translation<Source[Key]>;
};

/** The dotted path of every message in `Source`. */
export type MessagePath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${MessagePath<Source[Key]>}`;
}[keyof Source & string];
