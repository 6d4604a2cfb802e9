import { v4 as createUuid } from 'uuid';
import type { UserScope } from '../../services/database/Table';
import type { Services } from '../../services/types';
import type { MediaExtension } from '../../utils/mediaFiles';
import { SerialQueue } from '../../utils/SerialQueue';
import { deleteUnreferencedMedia } from '../media/mediaCleanup';
import { hasCardChanges, toCardContent, type CardFormValues } from './cardContent';
import { getDraftFileNames, removeCardDraft, saveCardDraft, type CardDraft } from './cardDraft';
import { addCard, deleteCard, updateCard } from './cardRepository';

/** One visit to the card editor: its stored draft, the media files that it creates, and its result. */
export class CardEditSession {
  private readonly writeQueue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly services: Services,
    private readonly scope: UserScope,
    private draft: CardDraft,
  ) {}

  saveDraft(values: CardFormValues): Promise<void> {
    this.draft = { ...this.draft, values };
    return this.writeQueue.enqueue(async () => {
      if (!this.isClosed) {
        await saveCardDraft(this.services.keyValueStore, this.scope.userId, this.draft);
      }
    });
  }

  /** Moves a temporary file into the media directory and returns its name there. */
  async importMedia(sourceUri: string, extension: MediaExtension): Promise<string> {
    const fileName = `${createUuid()}.${extension}`;
    this.draft = { ...this.draft, createdFileNames: [...this.draft.createdFileNames, fileName] };
    await this.services.mediaStore.importFile(sourceUri, fileName);
    if (this.isClosed) {
      await this.services.mediaStore.deleteFile(fileName);
    }
    return fileName;
  }

  async saveCard(values: CardFormValues): Promise<void> {
    const { baseCard, deckId, nextCardId } = this.draft;
    if (!baseCard) {
      await addCard(this.scope, deckId, toCardContent(values), nextCardId);
    } else if (hasCardChanges(baseCard, values)) {
      await updateCard(this.scope, baseCard, toCardContent(values), nextCardId);
    }
    await this.closeSession();
  }

  async deleteBaseCard(): Promise<void> {
    if (this.draft.baseCard) {
      await deleteCard(this.scope, this.draft.baseCard);
    }
    await this.closeSession();
  }

  /** Removes the draft, and each file of this edit that no saved card references. Never rejects. */
  async closeSession(): Promise<void> {
    const { keyValueStore, reporter } = this.services;
    this.isClosed = true;
    await this.writeQueue
      .enqueue(() => removeCardDraft(keyValueStore, this.scope.userId))
      .catch(reporter.recordError);
    await deleteUnreferencedMedia(this.services, this.scope, getDraftFileNames(this.draft));
  }
}
