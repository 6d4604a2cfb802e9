import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Resvg } from '@resvg/resvg-js';
import { lightColors } from '../../../src/theme/colors';
import { fonts } from '../../../src/theme/fonts';
import { buildDrawingSvg } from '../../../src/utils/drawingSvg';
import { drawFigure } from '../figures/drawFigure';
import { Typesetter } from '../formulas/Typesetter';
import { CONTENT_DIRECTORY, FONT_DIRECTORY } from '../paths';
import type { FigureSource } from '../sources/figureSchemas';
import { loadSources } from '../sources/loadSources';
import { EXPORT_LETTERS, getActiveQuestions } from '../sources/sourceQueries';
import type { DeckSource, QuestionSource } from '../sources/sourceSchemas';
import { runCommand } from './runCommand';

const imageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'aim36-figures-'));
const typesetter = new Typesetter(() => '');

/** Returns a table as text. Renders any other figure to a PNG file and returns its path. */
function exportFigure(name: string, source: FigureSource): string {
  const heading = [source.label, source.caption].filter(Boolean).join(': ');
  if (source.type === 'table') {
    return [heading, ...source.rows.map(row => `| ${row.join(' | ')} |`)].join('\n').trim();
  }
  const svg = buildDrawingSvg(
    drawFigure(source, typesetter),
    lightColors,
    typesetter.getGlyphPaths(),
  );
  const renderer = new Resvg(svg, {
    background: lightColors.surface,
    fitTo: { mode: 'zoom', value: 2 },
    font: { loadSystemFonts: false, fontFiles: [path.join(FONT_DIRECTORY, `${fonts.serif}.ttf`)] },
  });
  const imagePath = path.join(imageDirectory, `${name}.png`);
  fs.writeFileSync(imagePath, renderer.render().asPng());
  return `${heading} [image: ${imagePath}]`.trim();
}

function exportBody(id: string, body: string, figures: Record<string, FigureSource>): string {
  return body.replace(/!\[\]\(([^)]+)\)/g, (_match, figureId) =>
    exportFigure(`${id}-${figureId}`, figures[figureId]),
  );
}

function exportQuestion(question: QuestionSource): string {
  const lines = [
    `### ${question.id}${question.anchorId ? ` (at #${question.anchorId})` : ''}`,
    question.stem,
    question.figure && exportFigure(question.id, question.figure),
    ...question.choices.map((choice, index) => `${EXPORT_LETTERS[index]}. ${choice.text}`),
  ];
  return lines.filter(Boolean).join('\n');
}

function exportCard(card: DeckSource['cards'][number]): string {
  const lines = (['front', 'back'] as const).flatMap(sideName => {
    const { text, plainText, figure } = card[sideName];
    return [
      `${sideName}: ${text}`,
      plainText && `plain ${sideName}: ${plainText}`,
      figure && exportFigure(`${card.id}-${sideName}`, figure),
    ];
  });
  return [`### ${card.id}`, ...lines].filter(Boolean).join('\n');
}

function exportSources(): void {
  const { values: options, positionals: pathPrefixes } = parseArgs({
    allowPositionals: true,
    options: { 'without-passages': { type: 'boolean' }, ids: { type: 'string' } },
  });
  const sources = loadSources(CONTENT_DIRECTORY, pathPrefixes);
  const selectedIds = options.ids?.split(',');
  const isSelected = (id: string) => !selectedIds || selectedIds.includes(id);
  const blocks: string[] = [];

  for (const set of sources.questionSets) {
    const questions = getActiveQuestions([set]).filter(({ id }) => isSelected(id));
    if (set.passage && questions.length > 0 && !options['without-passages']) {
      const { id, title, body, figures } = set.passage;
      blocks.push(`# ${title}`, exportBody(id, body, figures));
    }
    blocks.push(...questions.map(exportQuestion));
  }
  for (const { conceptId, body, figures } of sources.lessons.filter(lesson =>
    isSelected(lesson.conceptId),
  )) {
    blocks.push(`# Lesson: ${conceptId}`, exportBody(conceptId, body, figures));
  }
  const cards = sources.decks.flatMap(deck => deck.cards).filter(({ id }) => isSelected(id));
  console.log([...blocks, ...cards.map(exportCard)].join('\n\n'));
}

runCommand(exportSources);
