import type { Page } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { documentsRead } from '../bench/probes';

/** Longer than a trigger's cold start, and than the wait before the offline copy is refreshed. */
const QUIET_MS = 5000;
/** What the emulator does not report: the records that the rules look up, and the charge for an empty answer. */
const UNSEEN_READS = { query: 2, write: 4 };

export interface Usage {
  reads: number;
  writes: number;
}

const occurrences = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** Counts what the functions and some pages ask of Firestore. Create it before the emulators start. */
export class Meter {
  private readonly readsByPage = new Map<Page, number>();
  private sent = '';

  constructor(private readonly file: string) {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, '');
    process.env.CANASTO_METER = file;
  }

  watch(page: Page): Page {
    this.readsByPage.set(page, 0);
    return page
      .on('domcontentloaded', () => this.readsByPage.set(page, 0))
      .on('request', (request) => {
        if (request.url().includes('/channel?')) this.sent += decodeURIComponent(request.postData() ?? '');
        if (request.url().includes('/documents:')) this.sent += request.postData();
      });
  }

  /** What an action uses, with all that it sets off. */
  async usageOf(act: () => Promise<unknown>): Promise<Usage> {
    await this.settled();
    writeFileSync(this.file, '');
    this.sent = '';
    for (const page of this.readsByPage.keys()) this.readsByPage.set(page, await documentsRead(page));
    await act();
    const usage = await this.settled();
    if (usage.reads === 0) throw new Error('The action never reached Firestore, so it measures nothing.');
    this.readsByPage.clear();
    return usage;
  }

  private async settled(): Promise<Usage> {
    const usage = await this.reading();
    await sleep(QUIET_MS);
    return isDeepStrictEqual(usage, await this.reading()) ? usage : this.settled();
  }

  private async reading(): Promise<Usage> {
    const server = readFileSync(this.file, 'utf8');
    const queries = occurrences(this.sent, /"structuredQuery":|"documents":\[/g);
    const writes = occurrences(this.sent, /"(update|delete)":/g);
    let reads = occurrences(server, /r/g) + queries * UNSEEN_READS.query + writes * UNSEEN_READS.write;
    for (const [page, before] of this.readsByPage) reads += (await documentsRead(page)) - before;
    return { reads, writes: writes + occurrences(server, /w/g) };
  }
}
