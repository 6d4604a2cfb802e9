import type { SelectionProps } from '../../types/options';
import { ListCard } from '../molecules/ListCard';
import { RadioRow } from '../molecules/RadioRow';
import type { OverlayControl } from './Overlay';
import { Sheet } from './Sheet';

export function OptionSheet<Value>({
  isOpen,
  onClose,
  label,
  options,
  value,
  onChange,
}: OverlayControl & SelectionProps<Value>) {
  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      {() => (
        <ListCard role="radiogroup" aria-label={label}>
          {options.map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              subtitle={option.detail}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
