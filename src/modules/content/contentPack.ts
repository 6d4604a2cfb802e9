import { conceptLoaders, deckLoaders, manifest, questionLoaders } from '../../../content/dist';
import type {
  Concept,
  ConceptSummary,
  ExamForm,
  PackCard,
  PackDeck,
  QuestionItem,
} from '../../types/content';
import { removeDuplicates } from '../../utils/collections';

export { manifest };

// A backup can refer to content from a newer pack, so look-ups by a stored id may find nothing.

export function findForm(formId: string): ExamForm | undefined {
  return manifest.forms.find(form => form.id === formId);
}

export function getForm(formId: string): ExamForm {
  const form = findForm(formId);
  if (!form) {
    throw new Error(`content pack ${manifest.version} has no form with formId "${formId}"`);
  }
  return form;
}

function findConcept(conceptId: string): ConceptSummary | undefined {
  return manifest.concepts.find(concept => concept.id === conceptId);
}

export function getConceptName(conceptId: string): string {
  return findConcept(conceptId)?.name ?? 'Other';
}

export function findPackDeck(deckId: string): PackDeck | undefined {
  return manifest.decks.find(deck => deck.id === deckId);
}

export function findPackDeckOfCard(cardId: string): PackDeck | undefined {
  return manifest.decks.find(deck => cardId.startsWith(deck.id) && deck.cardIds.includes(cardId));
}

export async function loadConcept(conceptId: string): Promise<Concept> {
  const summary = findConcept(conceptId);
  const concepts = summary ? (await conceptLoaders[summary.subject]()).default : [];
  const concept = concepts.find(({ id }) => id === conceptId);
  if (!concept) {
    throw new Error(
      `content pack ${manifest.version} has no concept with conceptId "${conceptId}"`,
    );
  }
  return concept;
}

export async function loadPackCards(deckId: string): Promise<PackCard[]> {
  return (await deckLoaders[deckId]()).default;
}

export async function loadPackCard(cardId: string): Promise<PackCard | null> {
  const deck = findPackDeckOfCard(cardId);
  const cards = deck ? await loadPackCards(deck.id) : [];
  return cards.find(card => card.id === cardId) ?? null;
}

/** Returns the questions with their passages, in the order of `questionIds`, without unknown ids. */
export async function loadQuestionItems(questionIds: string[]): Promise<QuestionItem[]> {
  const chunkIds = Object.keys(questionLoaders).filter(chunkId =>
    questionIds.some(id => id.startsWith(`${chunkId}-`)),
  );
  const chunks = await Promise.all(chunkIds.map(chunkId => questionLoaders[chunkId]()));
  const itemsById = new Map<string, QuestionItem>();
  for (const { default: chunk } of chunks) {
    for (const question of chunk.questions) {
      const passage = chunk.passages.find(({ id }) => id === question.passageId) ?? null;
      itemsById.set(question.id, { question, passage });
    }
  }
  return removeDuplicates(questionIds).flatMap(id => itemsById.get(id) ?? []);
}
