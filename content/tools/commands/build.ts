import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { writePack } from '../compile/writePack';
import { CACHE_DIRECTORY, CONTENT_DIRECTORY, OUTPUT_DIRECTORY } from '../paths';
import { listFilePaths, loadSources } from '../sources/loadSources';
import { runCommand } from './runCommand';

const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');
const SPEECH_CACHE_PATH = path.join(CACHE_DIRECTORY, 'speech.json');

function readOptionalFile(filePath: string): string | null {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
}

function computeInputHash(): string {
  const inputPaths = [
    ...listFilePaths(CONTENT_DIRECTORY, '.yaml'),
    ...listFilePaths(CONTENT_DIRECTORY, '.ts').filter(filePath => filePath.startsWith('tools/')),
    ...['config/limits', 'theme/fonts', 'theme/typography', 'utils/formulaLayout'].map(
      name => `../src/${name}.ts`,
    ),
    '../package-lock.json',
  ];
  const hash = createHash('sha256');
  for (const filePath of inputPaths) {
    hash.update(filePath).update(fs.readFileSync(path.join(CONTENT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

async function buildPack(): Promise<void> {
  const inputHash = computeInputHash();
  if (readOptionalFile(INPUT_HASH_PATH) === inputHash) {
    console.log('The content pack is up to date.');
    return;
  }

  // These imports load MathJax, which an up-to-date pack does not need.
  const { compilePack } = await import('../compile/compilePack');
  const { convertTexToSpeech, loadSpeechEngine } = await import('../formulas/mathjax');
  await loadSpeechEngine();

  const speechCache = new Map<string, string>(
    JSON.parse(readOptionalFile(SPEECH_CACHE_PATH) ?? '[]'),
  );
  const pack = compilePack(loadSources(CONTENT_DIRECTORY), tex => {
    const speech = speechCache.get(tex) ?? convertTexToSpeech(tex);
    speechCache.set(tex, speech);
    return speech;
  });

  writePack(pack, OUTPUT_DIRECTORY);
  fs.writeFileSync(INPUT_HASH_PATH, inputHash);
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.writeFileSync(SPEECH_CACHE_PATH, JSON.stringify([...speechCache]));
  console.log(`Built content pack version ${pack.manifest.version}.`);
}

runCommand(buildPack);
