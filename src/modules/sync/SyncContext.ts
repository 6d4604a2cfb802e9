import { createContext } from 'react';
import type { SyncEngine } from './SyncEngine';

/** Null unless an account is signed in. */
export const SyncContext = createContext<SyncEngine | null>(null);
