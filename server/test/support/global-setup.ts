import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, migrateDatabase } from './database.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = await createDatabase();
  await migrateDatabase(databaseName);
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
