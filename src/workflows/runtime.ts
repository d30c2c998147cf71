import type { i18n } from 'i18next';
import type { SerialQueue } from '../core/model/SerialQueue';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { createI18n } from '../i18n/i18n';
import type { WorkflowServices } from '../services/services';
import { createStores, type Stores } from '../store/stores';
import { CacheCleaner } from './importing/CacheCleaner';
import { PageQueue } from './processing/PageQueue';
import { SearchIndex } from './search/SearchIndex';

/** Everything that lives for one launch of the app. Workflows take it as their first parameter. */
export interface Runtime {
  services: WorkflowServices;
  stores: Stores;
  pageQueue: PageQueue;
  searchIndex: SearchIndex;
  cacheCleaner: CacheCleaner;
  /**
   * Maps a page that is being imported, or whose deletion can be undone, to its Draft's id. The id is
   * null while that Draft does not exist yet.
   */
  detachedPages: Map<string, string | null>;
  /** Maps a Draft's id to the queue of its saves and rollbacks. */
  draftWriteQueues: Map<string, SerialQueue>;
  /** A BCP 47 tag. */
  locale: string;
  i18n: i18n;
  formatters: Formatters;
}

/** The stores are empty until `startRuntime` has loaded them. */
export function createRuntime(services: WorkflowServices, locale: string): Runtime {
  const stores = createStores(services.recordStorage);
  return {
    services,
    stores,
    pageQueue: new PageQueue(services, stores),
    searchIndex: new SearchIndex(services.fileStorage, stores.filings),
    cacheCleaner: new CacheCleaner(services.fileStorage),
    detachedPages: new Map(),
    draftWriteQueues: new Map(),
    locale,
    i18n: createI18n(locale),
    formatters: createFormatters(locale),
  };
}
