import type { APIRequestContext, APIResponse } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { API_URL } from './addresses';
import { DEMO_PHOTOS_DIRECTORY } from './demoFiles';

import type {
  AccentColor,
  AuthSession,
  JournalLink,
  Snapshot,
  SnapshotReceipt,
} from '@/api/generated';

const BUSINESS_NAME = 'Happy Tails Pet Care';

function readDemoPhoto(index: number): Buffer {
  const fileNames = readdirSync(DEMO_PHOTOS_DIRECTORY).filter((name) => name.endsWith('.jpg'));
  return readFileSync(path.join(DEMO_PHOTOS_DIRECTORY, fileNames[index % fileNames.length]!));
}

/** Publishes one stay of a new Pro account through the API, without the app. */
export class JournalPublisher {
  private readonly email = `sitter-${randomUUID()}@example.com`;
  private readonly stayPath = `/stays/${randomUUID()}`;
  private token = '';
  private missingPhotoKeys: string[] = [];
  private snapshot: Snapshot = {
    revision: 0,
    lang: 'en',
    title: 'Miso & Pixel',
    scheduledEndAt: '2100-01-01T00:00:00Z',
    endedAt: null,
    visits: [],
  };

  constructor(private readonly request: APIRequestContext) {}

  /** Returns the URL of the page. */
  async shareJournal(content: Partial<Snapshot>, readPhoto = readDemoPhoto): Promise<string> {
    await this.saveAccount({ plan: 'pro_lifetime', businessName: BUSINESS_NAME });
    await this.uploadSnapshot(content);
    await this.uploadMissingPhotos(readPhoto);
    const link: JournalLink = await (
      await this.sendRequest('POST', `${this.stayPath}/link`)
    ).json();
    return link.url;
  }

  async uploadSnapshot(changes: Partial<Snapshot>): Promise<void> {
    this.snapshot = { ...this.snapshot, ...changes, revision: this.snapshot.revision + 1 };
    const response = await this.sendRequest('PUT', `${this.stayPath}/snapshot`, {
      data: this.snapshot,
    });
    const receipt: SnapshotReceipt = await response.json();
    this.missingPhotoKeys = receipt.missingPhotoKeys;
  }

  async uploadMissingPhotos(readPhoto = readDemoPhoto): Promise<void> {
    for (const [index, key] of this.missingPhotoKeys.entries()) {
      await this.uploadImage(`/photos/${key}`, readPhoto(index));
    }
  }

  async uploadLogo(content: Buffer): Promise<void> {
    await this.uploadImage('/account/logo', content);
  }

  async updateBranding(accentColor: AccentColor, businessName = BUSINESS_NAME): Promise<void> {
    await this.sendRequest('PUT', '/account', {
      data: { accentColor, businessName, defaultLang: 'en' },
    });
  }

  async revokeLink(): Promise<void> {
    await this.sendRequest('DELETE', `${this.stayPath}/link`);
  }

  async endProPlan(): Promise<void> {
    await this.saveAccount({ plan: 'free' });
  }

  private async saveAccount(fields: Record<string, string>): Promise<void> {
    const response = await this.sendRequest('POST', '/dev/sessions', {
      data: { email: this.email, ...fields },
    });
    const session: AuthSession = await response.json();
    this.token = session.token;
  }

  private async uploadImage(route: string, buffer: Buffer): Promise<void> {
    const file = { name: 'upload', mimeType: 'application/octet-stream', buffer };
    await this.sendRequest('PUT', route, { multipart: { file } });
  }

  private sendRequest(
    method: string,
    route: string,
    options: Parameters<APIRequestContext['fetch']>[1] = {}
  ): Promise<APIResponse> {
    const headers = { Authorization: `Bearer ${this.token}` };
    return this.request.fetch(API_URL + route, {
      ...options,
      method,
      headers,
      failOnStatusCode: true,
    });
  }
}
