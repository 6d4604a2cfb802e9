import type { QuestionItem } from '../../types/content';
import { removeDuplicates } from '../../utils/collections';
import { joinDetails } from '../../utils/format';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

/** Returns the heading of a passage within its section, and the question number of each anchor. */
export function getPassageContext(sectionItems: QuestionItem[], passageId: string | null) {
  const passageIds = removeDuplicates(sectionItems.flatMap(item => item.passage?.id ?? []));
  const questions = sectionItems
    .map(({ question }, index) => ({ ...question, number: index + 1 }))
    .filter(question => question.passageId === passageId);
  return {
    passageOverline: joinDetails(
      questions[0].subject !== 'math' &&
        `Passage ${ROMAN_NUMERALS[passageIds.indexOf(passageId ?? '')]}`,
      `Questions ${questions[0].number}–${questions[questions.length - 1].number}`,
    ),
    questionNumbers: Object.fromEntries(
      questions.flatMap(({ anchorId, number }) => (anchorId ? [[anchorId, number]] : [])),
    ),
  };
}
