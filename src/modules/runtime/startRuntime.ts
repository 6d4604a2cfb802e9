import type { Services } from '../../services/types';
import { retryPendingDeletions } from '../account/deletion';
import { finishPendingSignIn } from '../account/signIn';
import { findCurrentUser } from '../account/users';
import { createRuntime, type Runtime } from './createRuntime';

/** Creates the runtime, and resumes any unfinished sign-in or deletion. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = await createRuntime(services);
  await finishPendingSignIn(runtime).catch(services.reporter.recordError);
  const deletion = retryPendingDeletions(runtime).catch(services.reporter.recordError);
  // Startup awaits the retry, unless the current user is a guest.
  if (!findCurrentUser(runtime.userStore.getState())?.isGuest) {
    await deletion;
  }
  return runtime;
}
