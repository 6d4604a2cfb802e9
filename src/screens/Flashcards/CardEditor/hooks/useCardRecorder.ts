import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createErrorToast, useShowToast } from '../../../../context/ToastContext';
import { useAppStateChange } from '../../../../hooks/useAppStateChange';
import type { CardSideName } from '../../../../modules/decks/cardContent';
import { CardEditSession } from '../../../../modules/decks/CardEditSession';
import { Recording } from '../../../../modules/media/Recording';
import { useRuntime } from '../../../../modules/runtime/RuntimeContext';
import { SerialQueue } from '../../../../utils/SerialQueue';
import type { CardFormApi } from './useCardForm';
import { usePermissionPrompt } from './usePermissionPrompt';

interface ActiveRecording {
  sideName: CardSideName;
  recording: Recording;
}

/** Records one clip at a time. An interrupted recording is attached like a stopped one. */
export function useCardRecorder(session: CardEditSession, form: CardFormApi) {
  const { services, playback } = useRuntime();
  const showToast = useShowToast();
  const microphone = usePermissionPrompt('microphone');
  const [queue] = useState(() => new SerialQueue());
  const [activeRecording, setActiveRecording] = useState<ActiveRecording | null>(null);
  // Queued tasks run between renders, so they read the ref instead of the state.
  const activeRecordingRef = useRef(activeRecording);

  function enqueueTask(task: () => Promise<void>): Promise<boolean> {
    return queue.enqueue(task).then(
      () => true,
      error => {
        services.reporter.recordError(error);
        showToast(createErrorToast('Couldn’t record. Try again.'));
        return false;
      },
    );
  }

  async function attachActiveClip() {
    const active = activeRecordingRef.current;
    activeRecordingRef.current = null;
    try {
      if (active) {
        const { uri, durationSec } = await active.recording.finishRecording();
        form.updateSide(active.sideName, {
          audioUri: await session.importMedia(uri, 'm4a'),
          audioSec: durationSec,
        });
      }
    } finally {
      setActiveRecording(null);
    }
  }

  /** Resolves with false if a recording was in progress and its clip was lost. */
  function stopRecording(): Promise<boolean> {
    return enqueueTask(attachActiveClip);
  }

  function startRecording(sideName: CardSideName) {
    enqueueTask(async () => {
      await attachActiveClip();
      if (await microphone.requestAccess()) {
        await playback.stopClip();
        const recording = new Recording(services.audioRecorder, stopRecording);
        await recording.startRecording();
        activeRecordingRef.current = { sideName, recording };
        setActiveRecording(activeRecordingRef.current);
      }
    });
  }

  useAppStateChange(isActive => !isActive && activeRecording && stopRecording());

  // The screen would otherwise lock, and end the recording, before the length limit.
  useEffect(
    () => (activeRecording ? services.keepAwake.acquireWakeLock() : undefined),
    [activeRecording, services],
  );

  // It is queued, so that it also stops a recording that is still starting.
  const releaseMicrophone = useEffectEvent(() => {
    queue.enqueue(attachActiveClip).catch(services.reporter.recordError);
  });
  useEffect(() => () => releaseMicrophone(), []);

  return {
    activeRecording,
    startRecording,
    stopRecording,
    isMicrophoneDenied: microphone.isDenied,
  };
}

export type CardRecorder = ReturnType<typeof useCardRecorder>;
