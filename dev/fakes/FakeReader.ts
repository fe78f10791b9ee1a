import { accessListPageSchema, type AccessListPage } from '@varco/domain/access/accessList';
import { hasValidSignature, type CredentialPacket } from '@varco/domain/access/credentialPacket';
import type { DenialReason, ReaderReply } from '@varco/domain/access/readerReply';
import { SECOND_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';

import { getFunctionUrl } from '../emulators';

const MAX_CLOCK_SKEW_SECONDS = 30;
const POLL_INTERVAL_MS = 2 * SECOND_MS;

export interface FakeReaderOptions {
  bleName: string;
  /** The result of `rotateReaderToken`. */
  token: string;
  accessListUrl?: string;
}

function getNonceKey(packet: CredentialPacket): string {
  return `${packet.deviceCode}|${packet.nonce}`;
}

/** Does all that a real reader must: it polls the access list and decides without the server. */
export class FakeReader {
  readonly bleName: string;
  private readonly secretHashesByDeviceCode = new Map<string, string | null>();
  private readonly usedNonceKeys = new Set<string>();
  private cursor: string | null = null;
  private lastRefresh: Promise<void> = Promise.resolve();

  constructor(private readonly options: FakeReaderOptions) {
    this.bleName = options.bleName;
  }

  /** Applies the changes since the last refresh. On failure it rejects and keeps its list. */
  refreshAccessList(): Promise<void> {
    // Refreshes run in sequence, so a slow response cannot undo a later revocation.
    this.lastRefresh = Promise.allSettled([this.lastRefresh]).then(() => this.downloadChanges());
    return this.lastRefresh;
  }

  /** Returns the function that stops polling. The next poll retries a failed one. */
  startPolling(): () => void {
    let isPolling = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const pollAccessList = async (): Promise<void> => {
      await Promise.allSettled([this.refreshAccessList()]);
      if (isPolling) timer = setTimeout(() => void pollAccessList(), POLL_INTERVAL_MS);
    };
    void pollAccessList();
    return () => {
      isPolling = false;
      clearTimeout(timer);
    };
  }

  verifyPacket(packet: CredentialPacket, now: EpochMs = Date.now()): ReaderReply {
    const reason = this.findDenialReason(packet, now);
    if (reason) return { result: 'denied', reason };
    this.usedNonceKeys.add(getNonceKey(packet));
    return { result: 'granted' };
  }

  private findDenialReason(packet: CredentialPacket, now: EpochMs): DenialReason | null {
    const secretHash = this.secretHashesByDeviceCode.get(packet.deviceCode);
    const clockSkewSeconds = Math.abs(Math.floor(now / SECOND_MS) - packet.ts);
    if (!secretHash) return 'unknownDevice';
    if (!hasValidSignature(packet, secretHash)) return 'invalidSignature';
    if (clockSkewSeconds > MAX_CLOCK_SKEW_SECONDS) return 'clockSkew';
    if (this.usedNonceKeys.has(getNonceKey(packet))) return 'nonceReused';
    return null;
  }

  private async downloadChanges(): Promise<void> {
    let page: AccessListPage;
    do {
      page = await this.fetchPage();
      for (const { deviceCode, secretHash } of page.entries) {
        this.secretHashesByDeviceCode.set(deviceCode, secretHash);
      }
      this.cursor = page.cursor;
    } while (page.hasMore);
  }

  private async fetchPage(): Promise<AccessListPage> {
    const { token, accessListUrl = getFunctionUrl('getAccessList') } = this.options;
    const query = this.cursor === null ? '' : `?cursor=${encodeURIComponent(this.cursor)}`;
    const response = await fetch(accessListUrl + query, {
      headers: { Authorization: `Bearer ${token}` },
    });
    if (!response.ok) {
      throw new Error(`bleName=${this.bleName}: getAccessList returned HTTP ${response.status}`);
    }
    return accessListPageSchema.parse(await response.json());
  }
}
