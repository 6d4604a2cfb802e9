import path from 'node:path';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '..');
export const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'dist');
export const CACHE_DIRECTORY = path.join(CONTENT_DIRECTORY, '.cache');
export const FONT_DIRECTORY = path.resolve(CONTENT_DIRECTORY, '../assets/fonts');
