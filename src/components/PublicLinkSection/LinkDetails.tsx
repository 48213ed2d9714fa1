import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {translateMessage} from '@/i18n';

import {Button} from '../Button';
import {Row} from '../Row';
import {Text} from '../Text';
import {useStyles} from './styles';

interface LinkDetailsProps {
  url: string;
  onShare: (url: string) => void;
  onOpen: (url: string) => void;
  /** Absent for an entrant. */
  onRevoke?: () => void;
}

const QR_CODE_SIZE = 184;

export function LinkDetails({
  url,
  onShare,
  onOpen,
  onRevoke,
}: LinkDetailsProps) {
  const styles = useStyles();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={translateMessage('publicLink.qrCode')}
        style={styles.qrCode}>
        <QRCode value={url} size={QR_CODE_SIZE} />
      </View>
      <Text selectable variant="small" tone="mutedText" align="center">
        {url}
      </Text>
      <Row gap="sm" isWrapping>
        <Button
          isFlexible
          icon="share-variant-outline"
          label={translateMessage('publicLink.share')}
          onPress={() => onShare(url)}
        />
        <Button
          isFlexible
          variant="outline"
          icon="open-in-new"
          label={translateMessage('publicLink.open')}
          onPress={() => onOpen(url)}
        />
      </Row>
      {onRevoke && (
        <Button
          requiresWriteAccess
          variant="link"
          label={translateMessage('publicLink.turnOff')}
          onPress={onRevoke}
        />
      )}
    </>
  );
}
