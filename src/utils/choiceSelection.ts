import { toggleItem } from './collections';

export interface ChoiceSelection {
  chosenIndex: number | null;
  eliminatedIndexes: number[];
}

export const NO_SELECTION: ChoiceSelection = { chosenIndex: null, eliminatedIndexes: [] };

/** Chooses `choiceIndex`, restoring it if it was eliminated. */
export function applyChoice(
  { eliminatedIndexes }: ChoiceSelection,
  choiceIndex: number,
): ChoiceSelection {
  return {
    chosenIndex: choiceIndex,
    eliminatedIndexes: eliminatedIndexes.filter(index => index !== choiceIndex),
  };
}

/** Eliminates or restores `choiceIndex`. Eliminating the chosen answer clears it. */
export function applyElimination(
  { chosenIndex, eliminatedIndexes }: ChoiceSelection,
  choiceIndex: number,
): ChoiceSelection {
  return {
    chosenIndex: chosenIndex === choiceIndex ? null : chosenIndex,
    eliminatedIndexes: toggleItem(eliminatedIndexes, choiceIndex),
  };
}
