import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

// An in-memory @dr.pogodin/react-native-fs that rejects whatever either platform rejects.

// An iOS simulator's container is inside a home directory, whose name can contain a space.
export const CachesDirectoryPath = '/Users/Sam Lee/Caches';
export const DocumentDirectoryPath = '/Users/Sam Lee/Documents';

export const filesByPath = new Map<string, Buffer>();
export const directoryOptionsByPath = new Map<string, object>();

export function resetFileSystem(): void {
  filesByPath.clear();
  directoryOptionsByPath.clear();
  directoryOptionsByPath.set(CachesDirectoryPath, {}).set(DocumentDirectoryPath, {});
}

function getFileBytes(path: string): Buffer {
  const bytes = filesByPath.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return bytes;
}

function setFileBytes(path: string, bytes: Buffer): void {
  if (!directoryOptionsByPath.has(posix.dirname(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  filesByPath.set(path, bytes);
}

export async function exists(path: string): Promise<boolean> {
  return filesByPath.has(path);
}

export async function mkdir(path: string, options: object = {}): Promise<void> {
  directoryOptionsByPath.set(path, options);
}

export async function readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string> {
  return getFileBytes(path).toString(encoding);
}

export async function writeFile(
  path: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<void> {
  setFileBytes(path, Buffer.from(content, encoding));
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (filesByPath.has(destinationPath)) {
    throw new Error(`destinationPath already exists: ${destinationPath}`);
  }
  setFileBytes(destinationPath, getFileBytes(sourcePath));
  filesByPath.delete(sourcePath);
}

export async function unlink(path: string): Promise<void> {
  if (!filesByPath.delete(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}
