import type supertest from 'supertest';
import type { MediaFile } from '../../src/media/media.dto.js';
import { createEmptyChangeSet } from '../../src/sync/change-set.util.js';
import type { Entity, SyncResponse } from '../../src/sync/sync.dto.js';

/** The values are unknown so that a test can push invalid rows. */
type PushedChanges = Partial<Record<Entity, unknown>>;

/** A signed-in API client that holds a token and a cursor. */
export class TestDevice {
  cursor: string | null = null;

  constructor(
    private readonly http: supertest.Agent,
    readonly email: string,
    readonly accountId: string,
    public token: string,
  ) {}

  createRequest(method: 'get' | 'post' | 'delete', path: string): supertest.Test {
    return this.http[method](path).auth(this.token, { type: 'bearer' });
  }

  /** Leaves the cursor unchanged, as a lost response would. */
  postSync(changes?: PushedChanges): supertest.Test {
    const body = { cursor: this.cursor, changes: { ...createEmptyChangeSet(), ...changes } };
    return this.createRequest('post', '/sync').send(body);
  }

  /** Expects status 200 and saves the cursor. */
  async syncChanges(changes?: PushedChanges): Promise<SyncResponse> {
    const { body } = await this.postSync(changes).expect(200);
    this.cursor = body.cursor;
    return body;
  }

  uploadMedia({ id, content }: MediaFile): supertest.Test {
    return this.createRequest('post', '/media').attach('file', content, id);
  }

  downloadMedia(mediaId: string): supertest.Test {
    return this.createRequest('get', `/media/${mediaId}`);
  }

  deleteAccount(): supertest.Test {
    return this.createRequest('delete', '/account');
  }
}
