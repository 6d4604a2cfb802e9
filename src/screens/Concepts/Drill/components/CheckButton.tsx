import { Button } from '../../../../components/atoms/Button';
import { useStore } from '../../../../hooks/useStore';
import { SelectionStore } from '../SelectionStore';

interface CheckButtonProps {
  selectionStore: SelectionStore;
  questionIndex: number;
  onCheck: (chosenIndex: number) => void;
}

export function CheckButton({ selectionStore, questionIndex, onCheck }: CheckButtonProps) {
  const chosenIndex = useStore(
    selectionStore,
    state => state.selections[questionIndex].chosenIndex,
  );
  return (
    <Button
      label="Check answer"
      disabled={chosenIndex === null}
      onPress={() => chosenIndex !== null && onCheck(chosenIndex)}
    />
  );
}
