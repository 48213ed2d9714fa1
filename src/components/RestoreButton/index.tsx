import {translateMessage} from '@/i18n';

import {Button, type ButtonProps} from '../Button';
import {ACTION_TRAITS} from '../ModerationSheet/actions';

export function RestoreButton(props: Pick<ButtonProps, 'size' | 'onPress'>) {
  return (
    <Button
      {...props}
      requiresWriteAccess
      variant="outline"
      icon={ACTION_TRAITS.restore_match.icon}
      label={translateMessage('moderationActions.restore_match.label')}
    />
  );
}
