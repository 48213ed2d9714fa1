import {Button} from '@/components/Button';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {useLegalPages} from '@/data/useLegalPages';
import {translateMessage} from '@/i18n';

export function DeletionConsequences() {
  const {openDeletionPage} = useLegalPages();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="eye-off-outline"
          title={translateMessage('settings.deletion.nowTitle')}
          subtitle={translateMessage('settings.deletion.now')}
        />
        <ListRow
          icon="calendar-remove-outline"
          title={translateMessage('settings.deletion.laterTitle')}
          subtitle={translateMessage('settings.deletion.later')}
        />
        <ListRow
          icon="history"
          title={translateMessage('settings.deletion.remainsTitle')}
          subtitle={translateMessage('settings.deletion.remains')}
        />
      </ListGroup>
      <Button
        variant="link"
        size="small"
        label={translateMessage('settings.deletion.learnMore')}
        onPress={openDeletionPage}
      />
    </>
  );
}
