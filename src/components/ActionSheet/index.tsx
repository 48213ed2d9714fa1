import type {IconName} from '../Icon';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Sheet, type SheetProps} from '../Sheet';
import {MODAL_DISMISS_DELAY_MS} from '../Sheet/useIsPresentable';
import type {AvailabilityProps} from '../Touchable';

export interface SheetAction extends AvailabilityProps {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({actions, children, ...sheet}: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      {children}
      <ListGroup>
        {actions.map(
          ({label, description, onPress, isDestructive, ...rowProps}) => (
            <ListRow
              {...rowProps}
              key={label}
              title={label}
              subtitle={description}
              tone={isDestructive ? 'negative' : undefined}
              trailing={null}
              onPress={() => {
                sheet.onClose();
                setTimeout(onPress, MODAL_DISMISS_DELAY_MS);
              }}
            />
          ),
        )}
      </ListGroup>
    </Sheet>
  );
}
