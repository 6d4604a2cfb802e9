import { useEffect, useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../../config/limits';

/** Appears where "Check answer" was, so it waits out a double tap that would skip the explanation. */
export function NextButton({ onPress }: { onPress: () => void }) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);
  return <Button label="Next" trailingIcon="arrowRight" disabled={!isEnabled} onPress={onPress} />;
}
