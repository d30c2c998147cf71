import { destinationSchema, type Destination } from '../core/model/destination';
import { diagramDraftSchema, type DiagramDraft } from '../core/model/diagramDraft';
import { draftSchema, type Draft } from '../core/model/draft';
import { filingSchema, type Filing } from '../core/model/filing';
import { markupSchema, type Markup } from '../core/model/markup';
import type { RecordStorage } from '../services/recordStorage';
import { RecordStore } from './RecordStore';
import { SettingsStore } from './SettingsStore';

export interface Stores {
  settings: SettingsStore;
  destinations: RecordStore<Destination>;
  drafts: RecordStore<Draft>;
  markups: RecordStore<Markup>;
  diagramDrafts: RecordStore<DiagramDraft>;
  filings: RecordStore<Filing>;
}

export function createStores(storage: RecordStorage): Stores {
  return {
    settings: new SettingsStore(storage),
    destinations: new RecordStore(storage, 'destination', destinationSchema),
    drafts: new RecordStore(storage, 'draft', draftSchema),
    markups: new RecordStore(storage, 'markup', markupSchema),
    diagramDrafts: new RecordStore(storage, 'diagramDraft', diagramDraftSchema),
    filings: new RecordStore(storage, 'filing', filingSchema),
  };
}
