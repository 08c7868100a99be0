import { OptionList, type OptionListProps } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = Omit<SheetProps, 'children'> & OptionListProps<Value>;

/** A sheet with one list of options. It closes on selection. */
export function OptionSheet<Value>({
  isOpen,
  title,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <OptionList onSelect={selectValue} {...listProps} />
    </Sheet>
  );
}
