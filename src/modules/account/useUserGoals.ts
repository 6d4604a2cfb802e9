import { useRuntime } from '../runtime/RuntimeContext';
import { useSaveMutation } from '../runtime/useSaveMutation';
import { useCurrentUser } from './UserContext';
import { updateUserGoals, type UserGoals } from './users';

export function useUserGoals(onSaved?: () => void) {
  const { userStore } = useRuntime();
  const { id, targetScore, testDate } = useCurrentUser();
  const { saveChanges } = useSaveMutation(
    (getChanges: (goals: UserGoals) => Partial<UserGoals>) =>
      updateUserGoals(userStore, id, getChanges),
    { allowsOverlap: true, onSuccess: () => onSaved?.() },
  );
  return { targetScore, testDate, updateGoals: saveChanges };
}
