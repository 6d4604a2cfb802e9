import { RadioMark } from '../atoms/RadioMark';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({ isChecked, ...rowProps }: ListRowProps & { isChecked: boolean }) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailingIcon={null}
      accessory={<RadioMark isChecked={isChecked} />}
    />
  );
}
