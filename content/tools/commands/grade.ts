import fs from 'node:fs';
import { CONTENT_DIRECTORY } from '../paths';
import { loadSources } from '../sources/loadSources';
import { EXPORT_LETTERS, getActiveQuestions, getCorrectIndex } from '../sources/sourceQueries';
import { runCommand } from './runCommand';

/** Compares a solver's `<question id> <letter>` lines with the keys. */
function gradeAnswers(): void {
  const [answerFilePath, ...pathPrefixes] = process.argv.slice(2);
  if (!answerFilePath) {
    throw new Error('usage: npm run content:grade -- <answer file> [path prefix ...]');
  }
  const questions = getActiveQuestions(loadSources(CONTENT_DIRECTORY, pathPrefixes).questionSets);
  const lines = fs
    .readFileSync(answerFilePath, 'utf8')
    .trim()
    .split(/\s*\n\s*/);

  let agreementCount = 0;
  for (const line of lines) {
    const [questionId, letter] = line.split(/\s+/);
    const question = questions.find(({ id }) => id === questionId);
    if (!question) {
      throw new Error(`unknown question id "${questionId}" in ${answerFilePath}`);
    }
    const keyLetter = EXPORT_LETTERS[getCorrectIndex(question)];
    if (letter === keyLetter) {
      agreementCount += 1;
    } else {
      console.log(`${questionId}: solver chose ${letter}, key is ${keyLetter}`);
    }
  }
  const percent = Math.round((100 * agreementCount) / lines.length);
  console.log(`${agreementCount} of ${lines.length} answers match the key (${percent}%)`);
}

runCommand(gradeAnswers);
