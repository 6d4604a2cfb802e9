import {
  applyChoice,
  applyElimination,
  NO_SELECTION,
  type ChoiceSelection,
} from '../../../utils/choiceSelection';
import { createRange, replaceItem } from '../../../utils/collections';
import { Store } from '../../../utils/Store';

/** The chosen and crossed-out choices of each question. As a store, a tap re-renders only them. */
export class SelectionStore extends Store<{ selections: ChoiceSelection[] }> {
  constructor(questionCount: number) {
    super({ selections: createRange(questionCount).map(() => NO_SELECTION) });
  }

  selectChoice(questionIndex: number, choiceIndex: number): void {
    this.updateSelection(questionIndex, selection => applyChoice(selection, choiceIndex));
  }

  toggleElimination(questionIndex: number, choiceIndex: number): void {
    this.updateSelection(questionIndex, selection => applyElimination(selection, choiceIndex));
  }

  private updateSelection(
    questionIndex: number,
    getSelection: (selection: ChoiceSelection) => ChoiceSelection,
  ): void {
    const { selections } = this.getState();
    this.setState({
      selections: replaceItem(selections, questionIndex, getSelection(selections[questionIndex])),
    });
  }
}
