import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFilingRecord } from '../../../test/fixtures/createFilingRecord';
import { renderApp } from '../../../test/support/renderApp';
import { createDiagramDraft } from '../../core/model/diagramDraft';
import { createStores } from '../../store/stores';

describe('HomeScreen without a Destination', () => {
  it('lists a Filing that loads after the first render', async () => {
    const services = await createFakeServices();
    const { recordStorage } = services;
    await createStores(recordStorage).filings.putRecord(createFilingRecord({ title: 'Lease' }));
    let finishLoading = () => {};
    jest
      .spyOn(recordStorage, 'multiGet')
      .mockReturnValue(
        new Promise((resolve) => (finishLoading = () => resolve([...recordStorage.records]))),
      );
    await renderApp(services);
    await screen.findAllByRole('button');

    await act(finishLoading);

    expect(await screen.findByText('Lease')).toBeOnTheScreen();
  });

  it('lists a DiagramDraft', async () => {
    const services = await createFakeServices();
    await createStores(services.recordStorage).diagramDrafts.putRecord({
      ...createDiagramDraft({ id: 'diagram', createdAt: '2025-03-04T10:00:00.000Z' }),
      title: 'Checkout',
    });

    await renderApp(services);

    expect(await screen.findByText('Checkout')).toBeOnTheScreen();
  });
});
