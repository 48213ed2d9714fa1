import {useState} from 'react';

import type {PublicLinkState} from '@/data/publicLinks/usePublicLink';
import {translateMessage} from '@/i18n';

import {Banner} from '../Banner';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';
import {Icon} from '../Icon';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {LinkDetails} from './LinkDetails';

/** The organizer always sees this row; an entrant sees it while the page is on. */
export function PublicLinkSection({publicLink}: {publicLink: PublicLinkState}) {
  const [visibleSheet, setVisibleSheet] = useState<'link' | 'revocation'>();
  const {url, canManage} = publicLink;
  const isOn = url !== null;
  if (!isOn && !canManage) {
    return null;
  }

  async function revokeLink() {
    if (await publicLink.revokeLink()) {
      setVisibleSheet(undefined);
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            <Icon
              name={isOn ? 'television-play' : 'television-off'}
              tone={isOn ? 'positive' : 'mutedText'}
            />
          }
          title={translateMessage('publicLink.title')}
          subtitle={translateMessage(
            isOn ? 'publicLink.onHint' : 'publicLink.offHint',
          )}
          onPress={() => setVisibleSheet('link')}
        />
      </ListGroup>
      <Sheet
        isVisible={visibleSheet === 'link'}
        title={translateMessage('publicLink.title')}
        message={translateMessage(
          isOn ? 'publicLink.onMessage' : 'publicLink.offMessage',
        )}
        onClose={() => setVisibleSheet(undefined)}>
        {isOn ? (
          <LinkDetails
            url={url}
            onShare={publicLink.shareLink}
            onOpen={publicLink.openLink}
            onRevoke={
              canManage ? () => setVisibleSheet('revocation') : undefined
            }
          />
        ) : (
          <>
            <Banner
              icon="eye-outline"
              message={translateMessage('publicLink.entrantNotice')}
            />
            <Button
              requiresWriteAccess
              size="large"
              label={translateMessage('publicLink.turnOn')}
              isLoading={publicLink.isEnabling}
              onPress={publicLink.enableLink}
            />
          </>
        )}
      </Sheet>
      <ConfirmSheet
        isDestructive
        isVisible={visibleSheet === 'revocation'}
        title={translateMessage('publicLink.turnOffTitle')}
        message={translateMessage('publicLink.turnOffMessage')}
        confirmLabel={translateMessage('publicLink.turnOff')}
        isLoading={publicLink.isRevoking}
        onConfirm={revokeLink}
        onClose={() => setVisibleSheet(undefined)}
      />
    </>
  );
}
