import { createDraft, transitionDraft, type DraftState } from './draft';
import { createPage } from './page';

const emptyDraft = createDraft({
  id: 'd',
  kind: 'scan',
  destinationId: null,
  createdAt: '2025-03-04T10:00:00Z',
});
const page = createPage({
  id: 'p',
  mode: 'photo',
  source: { path: 'p.jpg', width: 1, height: 1 },
  isSourceCropped: true,
});

describe('transitionDraft', () => {
  it.each<[DraftState, DraftState]>([
    ['capturing', 'editing'],
    ['editing', 'reviewing'],
    ['reviewing', 'saving'],
    ['saving', 'saved'],
    ['saving', 'failed'],
    ['failed', 'saving'],
  ])('changes %s to %s', (state, nextState) => {
    expect(transitionDraft({ ...emptyDraft, pages: [page], state }, nextState).state).toBe(
      nextState,
    );
  });

  it.each<[DraftState, DraftState]>([
    ['editing', 'saving'],
    ['saving', 'editing'],
    ['saved', 'saving'],
  ])('throws for %s to %s', (state, nextState) => {
    expect(() => transitionDraft({ ...emptyDraft, pages: [page], state }, nextState)).toThrow(
      'cannot change',
    );
  });

  it('throws for reviewing without a page', () => {
    expect(() => transitionDraft({ ...emptyDraft, state: 'editing' }, 'reviewing')).toThrow(
      'at least 1 page',
    );
  });
});
