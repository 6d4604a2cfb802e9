import { TextButton } from '../atoms/TextButton';

interface ExpandButtonProps {
  isExpanded: boolean;
  itemCount: number;
  onChange: (isExpanded: boolean) => void;
}

/** Switches a list between its first few items and all of them. */
export function ExpandButton({ isExpanded, itemCount, onChange }: ExpandButtonProps) {
  return (
    <TextButton
      label={isExpanded ? 'Fewer' : `All ${itemCount}`}
      trailingIcon={isExpanded ? 'chevronUp' : 'chevronDown'}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
