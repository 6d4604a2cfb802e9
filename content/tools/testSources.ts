import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { CONTENT_DIRECTORY } from './paths';
import { loadSources } from './sources/loadSources';

export function buildQuestionSource(overrides: object = {}) {
  return {
    id: 'drill-math-test-01',
    conceptId: 'circles',
    difficulty: 2,
    stem: 'What is the radius?',
    choices: ['1', '2', '3', '4'].map(text => ({
      text,
      rationale: 'A reason.',
      correct: text === '2',
    })),
    explanation: 'Halve the diameter.',
    ...overrides,
  };
}

/** Loads `questions` as the one Math drill file of a temporary content directory. */
export function loadTestSources(questions: object[]) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'aim36-content-'));
  try {
    for (const fileName of ['pack.yaml', 'concepts.yaml']) {
      fs.copyFileSync(path.join(CONTENT_DIRECTORY, fileName), path.join(directory, fileName));
    }
    fs.mkdirSync(path.join(directory, 'drills/math'), { recursive: true });
    fs.writeFileSync(
      path.join(directory, 'drills/math/test.yaml'),
      stringify({ subject: 'math', questions }),
    );
    return loadSources(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
