import {
  DIAGRAM_ID,
  DIAGRAM_SOURCE,
  startDiagramTest,
} from '../../../test/diagram/startDiagramTest';
import { launchRuntime, startTestRuntime } from '../../../test/support/startTestRuntime';
import { startDiagramDraft } from './editDiagramDraft';

describe('recoverDiagramDrafts', () => {
  it('keeps an edited DiagramDraft and its photo', async () => {
    const { services, getDraft } = await startDiagramTest({ diagramSource: DIAGRAM_SOURCE });

    const { stores } = await launchRuntime(services);

    expect(stores.diagramDrafts.listRecords()).toEqual([getDraft()]);
    expect(services.fileStorage.listPaths()).toContain(getDraft().photo?.path);
  });

  it('removes an untouched DiagramDraft', async () => {
    const { services, runtime } = await startTestRuntime();
    await startDiagramDraft(runtime, DIAGRAM_ID);

    const { stores } = await launchRuntime(services);

    expect(stores.diagramDrafts.listRecords()).toEqual([]);
  });
});
