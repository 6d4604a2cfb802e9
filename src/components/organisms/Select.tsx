import { useOverlay } from '../../hooks/useOverlay';
import type { SelectionProps } from '../../types/options';
import { Button } from '../atoms/Button';
import { OptionSheet } from './OptionSheet';

/** A pill that shows the selected option and opens the others in a sheet. */
export function Select<Value>(props: SelectionProps<Value>) {
  const sheet = useOverlay();
  const selectedLabel = props.options.find(option => option.value === props.value)?.label ?? '';
  return (
    <>
      <Button
        label={selectedLabel}
        aria-label={`${props.label}: ${selectedLabel}`}
        tone="surface"
        trailingIcon="chevronDown"
        isCompact
        onPress={sheet.onOpen}
      />
      <OptionSheet {...props} {...sheet} />
    </>
  );
}
