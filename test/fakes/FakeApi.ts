import { randomUUID } from 'node:crypto';
import { jwtDecode } from 'jwt-decode';
import { createEmptyChangeSet } from '../../src/modules/sync/entities';
import { ApiError } from '../../src/services/api/ApiError';
import type { ApiClient, ApiErrorCode, ChangeSet, SyncRequest } from '../../src/services/api/types';
import { sortBy } from '../../src/utils/collections';

export const VALID_CODE = '123456';

const PULL_PAGE_SIZE = 1000;
const DAY_SEC = 86_400;

interface StoredChange {
  key: string;
  entity: keyof ChangeSet;
  record: object;
  sequence: number;
}

function createToken(accountId: string): string {
  const nowSec = Date.now() / 1000;
  const payload = { sub: accountId, iat: nowSec, exp: nowSec + 90 * DAY_SEC, jti: randomUUID() };
  return `header.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.signature`;
}

/** Returns a new token once `token` is a day old, as the server does. */
function renewTokenIfDue(token: string): string | null {
  const { sub: accountId, iat: issuedAtSec } = jwtDecode(token);
  return Date.now() / 1000 - issuedAtSec >= DAY_SEC ? createToken(accountId) : null;
}

/** An in-memory server. Set `failure`, `losesResponses` or `delayResponses` to inject faults. */
export class FakeApi implements ApiClient {
  /** Fails every request with this code before it has any effect. */
  failure: ApiErrorCode | null = null;
  mediaFailure: ApiErrorCode | null = null;
  /** Applies each request and then fails it. */
  losesResponses = false;
  syncRequestCount = 0;
  readonly accountIdsByEmail = new Map<string, string>();
  readonly mediaIds = new Set<string>();
  /** The ids of cards that fail validation. */
  readonly rejectedIds = new Set<string>();

  private readonly changesByAccountId = new Map<string, StoredChange[]>();
  private readonly deletedAccountIds = new Set<string>();
  private responseBarrier = Promise.resolve();
  private sequence = 0;
  private epoch = 0;

  /** Holds responses until the returned function is called. */
  delayResponses(): () => void {
    let release;
    this.responseBarrier = new Promise(resolve => (release = resolve));
    return release;
  }

  emptyDatabase() {
    this.accountIdsByEmail.clear();
    this.changesByAccountId.clear();
    this.mediaIds.clear();
  }

  /** Keeps the accounts but loses their records, as restoring an old database backup does. */
  restoreEmptyBackup() {
    this.epoch += 1;
    this.changesByAccountId.forEach((_, accountId) => this.changesByAccountId.set(accountId, []));
  }

  listRecords(entity: keyof ChangeSet) {
    return [...this.changesByAccountId.values()]
      .flat()
      .filter(change => change.entity === entity)
      .map(change => change.record);
  }

  requestCode() {
    return this.createResponse(() => ({ resendAfterSec: 30 }));
  }

  verifyCode({ email, code, previousAccountId }) {
    return this.createResponse(() => {
      if (code !== VALID_CODE) {
        throw new ApiError('invalid_code');
      }
      const accountId = this.accountIdsByEmail.get(email) ?? randomUUID();
      const changes = this.changesByAccountId.get(accountId) ?? [];
      this.accountIdsByEmail.set(email, accountId);
      this.changesByAccountId.set(accountId, changes);
      return {
        accountId,
        token: createToken(accountId),
        isPreviousAccountDeleted: this.deletedAccountIds.has(previousAccountId),
        user: changes.find(change => change.entity === 'user')?.record ?? null,
      };
    });
  }

  syncChanges(token: string, { cursor, changes }: SyncRequest) {
    this.syncRequestCount += 1;
    return this.createResponse(() => {
      const accountId = this.authenticateToken(token);
      const invalidCards = changes.cards.filter(card => this.rejectedIds.has(card.id));
      this.storeChanges(accountId, {
        ...changes,
        cards: changes.cards.filter(card => !invalidCards.includes(card)),
      });
      return {
        ...this.readPage(accountId, cursor),
        rejections: invalidCards.map(({ id }) => ({ entity: 'cards', id, reason: 'frontText' })),
        token: renewTokenIfDue(token),
      };
    });
  }

  uploadMedia(token: string, body: FormData) {
    return this.createResponse(() => {
      this.authenticateToken(token);
      if (this.mediaFailure) {
        throw new ApiError(this.mediaFailure);
      }
      this.mediaIds.add(body.get('file'));
    });
  }

  downloadMedia(token: string, mediaId: string) {
    return this.createResponse(() => {
      this.authenticateToken(token);
      if (!this.mediaIds.has(mediaId)) {
        throw new ApiError('not_found');
      }
      return new ArrayBuffer(1);
    });
  }

  deleteAccount(token: string) {
    return this.createResponse(() => {
      const accountId = jwtDecode(token).sub;
      this.deletedAccountIds.add(accountId);
      this.changesByAccountId.delete(accountId);
      this.accountIdsByEmail.forEach(
        (id, email) => id === accountId && this.accountIdsByEmail.delete(email),
      );
    });
  }

  private async createResponse(handleRequest) {
    try {
      if (this.failure) {
        throw new ApiError(this.failure, this.failure === 'rate_limited' ? 600 : null);
      }
      const response = handleRequest();
      if (this.losesResponses) {
        throw new ApiError('unreachable');
      }
      return response;
    } finally {
      await this.responseBarrier;
    }
  }

  private authenticateToken(token: string): string {
    const accountId = jwtDecode(token).sub;
    if (!this.changesByAccountId.has(accountId)) {
      throw new ApiError(
        this.deletedAccountIds.has(accountId) ? 'account_deleted' : 'unauthorized',
      );
    }
    return accountId;
  }

  private storeChanges(accountId: string, changes: ChangeSet) {
    const storedChanges = new Map(
      this.changesByAccountId.get(accountId).map(change => [change.key, change]),
    );
    for (const [entity, records] of Object.entries(changes)) {
      for (const record of [records ?? []].flat()) {
        const key = record.id ?? 'user';
        const isDeleted = storedChanges.get(key)?.entity === 'tombstones';
        this.sequence += 1;
        storedChanges.set(key, {
          ...(isDeleted ? storedChanges.get(key) : { key, entity, record }),
          sequence: this.sequence,
        });
      }
    }
    this.changesByAccountId.set(
      accountId,
      sortBy([...storedChanges.values()], change => change.sequence),
    );
  }

  private readPage(accountId: string, cursor: string | null) {
    const [epoch, sequence] = cursor?.split(':').map(Number) ?? [this.epoch, 0];
    const afterSequence = epoch === this.epoch ? sequence : 0;
    const newChanges = this.changesByAccountId
      .get(accountId)
      .filter(change => change.sequence > afterSequence);
    const page = newChanges.slice(0, PULL_PAGE_SIZE);
    const changes = createEmptyChangeSet();
    page.forEach(({ entity, record }) =>
      entity === 'user' ? (changes.user = record) : changes[entity].push(record),
    );
    return {
      changes,
      cursor: `${this.epoch}:${page.at(-1)?.sequence ?? afterSequence}`,
      hasMore: newChanges.length > page.length,
      isEpochChanged: epoch !== this.epoch,
    };
  }
}
