import {translateMessage} from '@/i18n';

import {Button} from '../Button';
import {Chip} from '../Chip';
import {Row} from '../Row';
import type {Section} from './columns';
import {useStyles} from './styles';

interface SectionBarProps {
  sections: Section[];
  section: Section;
  onChange: (section: Section) => void;
  /** Absent for a viewer who is not in the bracket. */
  onFindMe?: () => void;
}

export function SectionBar({
  sections,
  section,
  onChange,
  onFindMe,
}: SectionBarProps) {
  const styles = useStyles();
  const hasSections = sections.length > 1;
  return (
    <Row
      isWrapping
      gap="xs"
      justify={hasSections ? 'space-between' : 'flex-end'}>
      {hasSections && (
        <Row
          isWrapping
          style={styles.sectionChips}
          role="radiogroup"
          aria-label={translateMessage('brackets.sections.label')}
          gap="xs">
          {sections.map(option => (
            <Chip
              key={option}
              role="radio"
              label={translateMessage(`brackets.sections.${option}`)}
              isSelected={option === section}
              onPress={() => onChange(option)}
            />
          ))}
        </Row>
      )}
      {onFindMe && (
        <Button
          variant="link"
          size="small"
          label={translateMessage('brackets.findMe')}
          onPress={onFindMe}
        />
      )}
    </Row>
  );
}
