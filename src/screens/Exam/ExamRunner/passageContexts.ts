import type { QuestionItem } from '../../../types/content';
import { groupBy } from '../../../utils/collections';
import { joinDetails } from '../../../utils/format';
import type { PassageContext } from '../../components/QuestionLayout';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

const EMPTY_CONTEXT: PassageContext = { questionNumbers: {} };

/** Returns the context of each item's passage. Items that share a passage get the same object. */
export function listPassageContexts(sectionItems: QuestionItem[]): PassageContext[] {
  const numberedQuestions = sectionItems
    .map(({ question }, index) => ({ ...question, number: index + 1 }))
    .filter(question => question.passageId !== null);

  const contextsByPassageId = new Map<string | null, PassageContext>();
  for (const [passageId, questions] of groupBy(numberedQuestions, question => question.passageId)) {
    contextsByPassageId.set(passageId, {
      overline: joinDetails(
        questions[0].subject !== 'math' && `Passage ${ROMAN_NUMERALS[contextsByPassageId.size]}`,
        `Questions ${questions[0].number}–${questions[questions.length - 1].number}`,
      ),
      questionNumbers: Object.fromEntries(
        questions.flatMap(({ anchorId, number }) => (anchorId ? [[anchorId, number]] : [])),
      ),
    });
  }
  return sectionItems.map(
    ({ question }) => contextsByPassageId.get(question.passageId) ?? EMPTY_CONTEXT,
  );
}
