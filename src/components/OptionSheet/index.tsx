import {OptionList, type OptionListProps} from '../OptionList';
import {Sheet, type SheetProps} from '../Sheet';

type OptionSheetProps<Value> = SheetProps &
  Omit<OptionListProps<Value>, 'label'>;

/** Closes itself once an option is chosen. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <OptionList
        label={sheet.title}
        options={options}
        value={value}
        onChange={nextValue => {
          onChange(nextValue);
          sheet.onClose();
        }}
      />
      {children}
    </Sheet>
  );
}
