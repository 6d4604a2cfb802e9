import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import type { z } from 'zod';
import { ErrorCollector } from '../ErrorCollector';
import {
  categoriesSchema,
  deckSchema,
  DRILL_BANK_ID,
  formSchema,
  lessonSchema,
  packSchema,
  questionSetSchema,
  type ContentSources,
} from './sourceSchemas';

/** Returns the paths below `directory` that end in `extension`, in natural order. */
export function listFilePaths(directory: string, extension: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => filePath.split(path.sep).join('/'))
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }));
}

/** Formats a schema path, replacing the route to an item that has an id with that id. */
function formatIssuePath(root: unknown, issuePath: PropertyKey[]): string {
  let itemId = '';
  let fieldPath: string[] = [];
  let value = root;
  for (const key of issuePath) {
    value = Object(value)[key];
    fieldPath.push(String(key));
    if (typeof Object(value).id === 'string') {
      itemId = Object(value).id;
      fieldPath = [];
    }
  }
  return [itemId, fieldPath.join('.')].filter(Boolean).join(': ');
}

function getBankId(filePath: string): string {
  const [rootDirectory, formId] = filePath.split('/');
  return rootDirectory === 'forms' ? formId : DRILL_BANK_ID;
}

/**
 * Reads and validates the sources. With `pathPrefixes`, it reads only the matching files, drafts
 * included. Without, it reads everything except draft forms.
 */
export function loadSources(contentDirectory: string, pathPrefixes: string[] = []): ContentSources {
  const errors = new ErrorCollector();

  function readYaml(filePath: string): unknown {
    const text = fs.readFileSync(path.join(contentDirectory, filePath), 'utf8');
    return parse(text, { schema: 'failsafe' });
  }

  function readFiles<Data extends object>(
    filePaths: string[],
    pattern: RegExp,
    schema: z.ZodType<Data>,
  ) {
    return filePaths
      .filter(filePath => pattern.test(filePath))
      .flatMap(filePath => {
        const root = errors.captureError(filePath, () => readYaml(filePath));
        const result = schema.safeParse(root);
        for (const issue of result.error?.issues ?? []) {
          errors.addError(`${filePath}: ${formatIssuePath(root, issue.path)}`, issue.message);
        }
        return result.success ? [{ ...result.data, filePath }] : [];
      });
  }

  const allPaths = listFilePaths(contentDirectory, '.yaml');
  const forms = readFiles(allPaths, /^forms\/.+\/form\.yaml$/, formSchema);
  const draftFormIds = forms.filter(form => form.draft).map(form => form.id);
  const isPartial = pathPrefixes.length > 0;
  const selectedPaths = allPaths.filter(filePath =>
    isPartial
      ? pathPrefixes.some(prefix => filePath.startsWith(prefix))
      : !draftFormIds.includes(getBankId(filePath)),
  );
  if (selectedPaths.length === 0) {
    throw new Error(`no source path starts with ${pathPrefixes.join(' or ')}`);
  }

  const questionSets = readFiles(
    selectedPaths,
    /^(forms|drills)\/.+\/(?!form\.yaml)/,
    questionSetSchema,
  );
  const sources = {
    version: packSchema.parse(readYaml('pack.yaml')).version,
    categories: categoriesSchema.parse(readYaml('concepts.yaml')),
    forms: forms.filter(form => isPartial || !form.draft),
    questionSets: questionSets.map(set => ({ ...set, bankId: getBankId(set.filePath) })),
    lessons: readFiles(selectedPaths, /^lessons\//, lessonSchema),
    decks: readFiles(selectedPaths, /^decks\//, deckSchema),
  };
  errors.throwIfAny();
  return sources;
}
