import {resolveLanguage, setLanguage, translateMessage} from '@/i18n';
import * as en from '@/i18n/en';
import * as ru from '@/i18n/ru';

afterEach(() => setLanguage('en'));

/** Maps each message's path to its sorted placeholders, over all plural forms. */
function listPlaceholders(node, path = ''): [string, string[]][] {
  if (typeof node === 'string' || 'one' in node) {
    const text = typeof node === 'string' ? node : Object.values(node).join();
    const placeholders = new Set(text.match(/{{\w+}}/g));
    return [[path, [...placeholders].sort()]];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

test('Russian messages use the same placeholders as English ones', () => {
  expect(Object.fromEntries(listPlaceholders(ru))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test('Russian plural forms agree with the CLDR rules', () => {
  const rules = new Intl.PluralRules('ru');
  setLanguage('ru');

  for (let count = 0; count <= 125; count++) {
    const expectedForm = ru.common.tooShort[rules.select(count)];
    expect(translateMessage('common.tooShort', {count})).toBe(
      expectedForm.replace('{{count}}', count),
    );
  }
});

test.each(['{{count}}', '$& $1', '%{label}', '<b>Mira</b>'])(
  'the parameter value %s stays literal',
  label => {
    expect(translateMessage('common.labelWithBadge', {label, count: 2})).toBe(
      `${label}, 2 new`,
    );
  },
);

test.each([
  ['system', 'ru-KZ', 'ru'],
  ['system', 'de', 'en'],
  ['en', 'ru', 'en'],
] as const)(
  'preference %s on a %s phone resolves to %s',
  (preference, deviceLanguage, expectedLanguage) => {
    expect(resolveLanguage(preference, deviceLanguage)).toBe(expectedLanguage);
  },
);
