import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../../context/ServicesContext';
import { createErrorToast, useShowToast } from '../../../../context/ToastContext';
import type { CardSideName } from '../../../../modules/decks/cardContent';
import { CardEditSession } from '../../../../modules/decks/CardEditSession';
import type { ImageOrigin } from '../../../../services/types';
import type { CardFormApi } from './useCardForm';
import { usePermissionPrompt } from './usePermissionPrompt';

export function useCardPhotos(session: CardEditSession, form: CardFormApi) {
  const { imageSource } = useServices();
  const showToast = useShowToast();
  const camera = usePermissionPrompt('camera');

  async function attachPhoto({
    sideName,
    origin,
  }: {
    sideName: CardSideName;
    origin: ImageOrigin;
  }) {
    // Android may end the process while another app takes or picks the photo.
    await session.saveDraft(form.getValues());
    if (origin === 'camera' && !(await camera.requestAccess())) {
      return;
    }
    const uri = await imageSource.pickImage(origin);
    if (uri) {
      form.updateSide(sideName, { imageUri: await session.importMedia(uri, 'jpg') });
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: attachPhoto,
    onError: () =>
      showToast(createErrorToast('Couldn’t add that photo. Try again, or pick another.')),
  });

  return {
    addPhoto: mutate,
    busySideName: isPending ? variables.sideName : null,
    isCameraDenied: camera.isDenied,
  };
}

export type CardPhotos = ReturnType<typeof useCardPhotos>;
