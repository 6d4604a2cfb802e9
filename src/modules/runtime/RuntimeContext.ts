import { createRequiredContext } from '../../context/createRequiredContext';
import type { Runtime } from './createRuntime';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
