import { createStore } from 'zustand/vanilla';
import type { Draft } from '../../core/model/draft';
import type { Page } from '../../core/model/page';
import { computeOutputKey, isPagePending } from '../../core/model/pageStatus';
import { createYieldIfDue } from '../../core/model/timeSlice';
import type { WorkflowServices } from '../../services/services';
import type { Stores } from '../../store/stores';
import { waitForState } from '../../store/waitForState';
import { removeStaleRevisions, runProcessingStep } from './runProcessingStep';

interface PageQueueState {
  activePageId: string | null;
  isAppActive: boolean;
  pauseHolderIds: string[];
}

function canProcess({ isAppActive, pauseHolderIds }: PageQueueState): boolean {
  return isAppActive && pauseHolderIds.length === 0;
}

/**
 * Processes pending pages one step at a time. It keeps no list: what is pending follows from the
 * Drafts, so an edit or a restart needs no call here.
 */
export class PageQueue {
  readonly state = createStore<PageQueueState>(() => ({
    activePageId: null,
    isAppActive: true,
    pauseHolderIds: [],
  }));

  private isRunning = false;
  private priorityDraftId: string | null = null;
  private activeStep: { page: Page; controller: AbortController } | null = null;

  constructor(
    private readonly services: WorkflowServices,
    private readonly stores: Stores,
  ) {}

  startProcessing(): void {
    this.stores.drafts.state.subscribe(() => {
      this.abortStaleStep();
      void this.processPendingPages();
    });
    void this.processPendingPages();
  }

  prioritizeDraft(draftId: string): void {
    this.priorityDraftId = draftId;
  }

  /** iOS can return blank GPU output in the background, so an interrupted step is repeated. */
  setAppActive(isAppActive: boolean): void {
    this.state.setState({ isAppActive });
    if (!isAppActive) this.activeStep?.controller.abort();
  }

  pauseProcessing(holderId: string): void {
    this.state.setState(({ pauseHolderIds }) => ({
      pauseHolderIds: [...pauseHolderIds, holderId],
    }));
  }

  resumeProcessing(holderId: string): void {
    this.state.setState(({ pauseHolderIds }) => ({
      pauseHolderIds: pauseHolderIds.filter((id) => id !== holderId),
    }));
  }

  private async processPendingPages(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (;;) {
      await waitForState(this.state, canProcess);
      const page = this.findPendingPage();
      this.state.setState({ activePageId: page?.id ?? null });
      if (!page) break;
      await this.processPage(page);
    }
    this.isRunning = false;
  }

  private async processPage(page: Page): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.activeStep = { page, controller };
    const yieldIfDue = createYieldIfDue(signal);
    const changes = await runProcessingStep(page, {
      services: this.services,
      textLanguages: this.stores.settings.getSettings().textLanguages,
      yieldIfDue: async () => {
        await yieldIfDue();
        if (!canProcess(this.state.getState())) await waitForState(this.state, canProcess, signal);
      },
    });
    this.activeStep = null;
    // After a failed write the result is still in memory, and the Draft's next write stores it.
    await this.commitChanges(page.id, signal.aborted ? {} : changes).catch(() => undefined);
  }

  private async commitChanges(pageId: string, changes: Partial<Page>): Promise<void> {
    const draft = this.findDraftOfPage(pageId);
    if (draft) {
      const pages = draft.pages.map((page) =>
        page.id === pageId ? { ...page, ...changes } : page,
      );
      await this.stores.drafts.putRecord({ ...draft, pages });
    }
    await removeStaleRevisions(this.services.fileStorage, pageId, this.findPage(pageId));
  }

  private abortStaleStep(): void {
    if (!this.activeStep) return;
    const { page, controller } = this.activeStep;
    const currentPage = this.findPage(page.id);
    if (!currentPage || computeOutputKey(currentPage) !== computeOutputKey(page)) {
      controller.abort();
    }
  }

  private findPendingPage(): Page | undefined {
    const drafts = this.stores.drafts.listRecords();
    const priorityDrafts = drafts.filter(({ id }) => id === this.priorityDraftId);
    return [...priorityDrafts, ...drafts].flatMap(({ pages }) => pages).find(isPagePending);
  }

  /** A split moves pages between Drafts, so a step knows only its page. */
  private findDraftOfPage(pageId: string): Draft | undefined {
    return this.stores.drafts
      .listRecords()
      .find(({ pages }) => pages.some(({ id }) => id === pageId));
  }

  private findPage(pageId: string): Page | undefined {
    return this.findDraftOfPage(pageId)?.pages.find(({ id }) => id === pageId);
  }
}
