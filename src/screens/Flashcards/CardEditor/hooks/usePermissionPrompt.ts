import { useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { useAppStateChange } from '../../../../hooks/useAppStateChange';
import type { PermissionName } from '../../../../services/types';

/** Requests a permission, and remembers a refusal until it is lifted. */
export function usePermissionPrompt(name: PermissionName) {
  const { permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function requestAccess(): Promise<boolean> {
    const isGranted = await permissions.requestAccess(name);
    setIsDenied(!isGranted);
    return isGranted;
  }

  useAppStateChange(async isActive => {
    if (isActive && isDenied && (await permissions.hasAccess(name))) {
      setIsDenied(false);
    }
  });

  return { isDenied, requestAccess };
}
