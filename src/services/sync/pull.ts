import type {z} from 'zod';
import {pullSchema} from '../../../rules/contract';
import {namedValue} from '../records/namedValues';
import type {Sql} from '../records/store';
import type {SyncContext} from './context';
import {storeRows} from './incoming';
import {forgetSeqs, resendMissing, resendNewer} from './resend';

type Page = z.infer<typeof pullSchema>;

export type Position = {
  epoch: string;
  cursor: number;
  /** Pulling from zero in a new epoch. Nothing is sent until that is complete. */
  comparing: boolean;
};
export const position = namedValue<Position>('position');

// A list that changed with every page of a restore would be slow, and hard to tap.
const PAGES_PER_REDRAW = 20;

/** Takes in everything after the cursor. `onCurrent` says that it is safe to send. */
export async function pullAll(
  {store, editor, backend, status}: SyncContext,
  onCurrent: () => void,
) {
  const fetchPage = (after: number) => {
    const page = backend.request({
      url: '/sync',
      params: {after},
      schema: pullSchema,
    });
    // It may fail while the page before it is still being stored.
    page.catch(() => {});
    return page;
  };

  async function commit(sql: Sql, page: Page, comparing: boolean) {
    const arrivals = await storeRows(sql, page.rows);
    await resendNewer(sql, editor, arrivals, page.restoredSeq);
    if (comparing && !page.more) {
      await resendMissing(sql, editor);
    }
    const {epoch, cursor, more} = page;
    const reached = {epoch, cursor, comparing: comparing && more};
    await position.set(sql, reached);
    return reached;
  }

  async function startEpoch(sql: Sql, epoch: string) {
    const start = {epoch, cursor: 0, comparing: true};
    await forgetSeqs(sql);
    await position.set(sql, start);
    return start;
  }

  let at = await store.read(position.get);
  let coming = fetchPage(at?.cursor ?? 0);
  for (let stored = 0; ;) {
    const page = await coming;
    if (at && at.epoch !== page.epoch) {
      at = await store.writeQuietly(sql => startEpoch(sql, page.epoch));
      coming = fetchPage(0);
      continue;
    }
    if (page.more) {
      coming = fetchPage(page.cursor);
    }
    const comparing: boolean = at?.comparing ?? false;
    if (!at || comparing || page.cursor !== at.cursor) {
      const quiet = page.more && stored++ % PAGES_PER_REDRAW !== 0;
      at = await (quiet ? store.writeQuietly : store.write)(sql =>
        commit(sql, page, comparing),
      );
    }
    status.setState({restoring: page.more ? page.cursor / page.head : null});
    if (!at.comparing) {
      onCurrent();
    }
    if (!page.more) {
      return;
    }
  }
}
