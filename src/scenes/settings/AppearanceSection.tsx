import {useState} from 'react';

import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {OptionSheet} from '@/components/OptionSheet';
import {SectionHeader} from '@/components/SectionHeader';
import {SegmentedControl} from '@/components/SegmentedControl';
import {usePreferences} from '@/data/preferences/usePreferences';
import {translateMessage, type LanguagePreference} from '@/i18n';

const THEMES = ['system', 'light', 'dark'] as const;

/** Each language has its own name, so that it can be found from any other. */
function listLanguageOptions(): {value: LanguagePreference; label: string}[] {
  return [
    {
      value: 'system',
      label: translateMessage('settings.appearance.phoneLanguage'),
    },
    {value: 'en', label: 'English'},
    {value: 'ru', label: 'Русский'},
  ];
}

export function AppearanceSection() {
  const preferences = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageOptions = listLanguageOptions();
  const currentLanguage = languageOptions.find(
    ({value}) => value === preferences.languagePreference,
  );
  return (
    <>
      <SectionHeader title={translateMessage('settings.appearance.title')} />
      <SegmentedControl
        label={translateMessage('settings.appearance.theme')}
        options={THEMES.map(theme => ({
          value: theme,
          label: translateMessage(`settings.appearance.${theme}`),
        }))}
        value={preferences.themePreference}
        onChange={preferences.setThemePreference}
      />
      <ListGroup>
        <ListRow
          icon="translate"
          title={translateMessage('settings.appearance.language')}
          subtitle={currentLanguage?.label}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={translateMessage('settings.appearance.language')}
        options={languageOptions}
        value={preferences.languagePreference}
        onChange={preferences.setLanguagePreference}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
