import fs from 'node:fs';
import path from 'node:path';
import type { ContentPack } from './compilePack';

const INDEX_DECLARATIONS = `import type { Concept, Manifest, PackCard, QuestionChunk } from '../../src/types/content';

type Loaders<Chunk> = Record<string, () => Promise<{ default: Chunk }>>;

export const manifest: Manifest;
export const questionLoaders: Loaders<QuestionChunk>;
export const conceptLoaders: Loaders<Concept[]>;
export const deckLoaders: Loaders<PackCard[]>;
`;

/** Writes the JSON files and an index module that imports each chunk on first use. */
export function writePack(pack: ContentPack, outputDirectory: string): void {
  function writeFile(filePath: string, text: string): void {
    const outputPath = path.join(outputDirectory, filePath);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    fs.writeFileSync(outputPath, text);
  }

  /** Writes one file per chunk and returns the source text of their loaders. */
  function writeChunks(directory: string, chunks: Record<string, unknown>): string {
    const loaders = Object.entries(chunks).map(([chunkId, chunk]) => {
      writeFile(`${directory}/${chunkId}.json`, JSON.stringify(chunk));
      return `  '${chunkId}': () => import('./${directory}/${chunkId}.json'),\n`;
    });
    return `{\n${loaders.join('')}}`;
  }

  fs.rmSync(outputDirectory, { recursive: true, force: true });
  writeFile('manifest.json', JSON.stringify(pack.manifest));
  writeFile('glyphs.json', JSON.stringify(pack.glyphPaths));
  writeFile('index.d.ts', INDEX_DECLARATIONS);
  writeFile(
    'index.js',
    [
      "export { default as manifest } from './manifest.json';",
      `export const questionLoaders = ${writeChunks('questions', pack.questionChunks)};`,
      `export const conceptLoaders = ${writeChunks('concepts', pack.conceptChunks)};`,
      `export const deckLoaders = ${writeChunks('decks', pack.deckChunks)};`,
    ].join('\n'),
  );
}
