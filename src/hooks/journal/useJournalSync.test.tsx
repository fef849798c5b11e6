import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import {
  createSharedPhone,
  createUnsharedPhone,
  listRoutes,
  SNAPSHOT_ROUTE,
  stopWorker,
} from '@dev/testing/journalSetup';
import { launchApp } from '@dev/testing/launchApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useJournalSyncStore } from '@/store/journalSyncStore';
import { useSessionStore } from '@/store/sessionStore';

afterEach(() => jest.useRealTimers());

describe('typing a note of a shared stay', () => {
  async function openNote() {
    const phone = await createSharedPhone({ visit: { status: 'in_progress' } });
    stopWorker();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await launchApp(phone, { name: 'VisitLog', params: { visitId: phone.visitId } });
    await act(async () => jest.advanceTimersByTime(5000));
    phone.server.requests.length = 0;
    return phone;
  }

  async function typeNote() {
    for (const text of ['F', 'Fe', 'Fed']) {
      await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), text));
      await act(async () => jest.advanceTimersByTime(2000));
    }
  }

  it('uploads once, after the last key', async () => {
    const phone = await openNote();

    await typeNote();
    await act(async () => jest.advanceTimersByTime(5000));

    expect(listRoutes(phone)).toEqual([SNAPSHOT_ROUTE]);
  });

  it('notifies no subscriber of the sync status', async () => {
    await openNote();
    const listener = jest.fn();
    const unsubscribe = useJournalSyncStore.subscribe(listener);

    await typeNote();
    unsubscribe();

    expect(listener).not.toHaveBeenCalled();
  });
});

it('replaces the event connection when the phone reconnects', async () => {
  const phone = await createUnsharedPhone();
  phone.device.setOutcomes({ network: 'offline' });
  await launchApp(phone);

  await act(async () => phone.device.setOutcomes({ network: 'online' }));

  expect(phone.webSockets.connections).toMatchObject([
    { isClosed: true },
    { isClosed: false, url: 'ws://api.test/events' },
  ]);
});

it('signs out when the event stream refuses the token', async () => {
  const phone = await createUnsharedPhone();
  await launchApp(phone);
  phone.server.routes['GET /account'] = () => createErrorResponse(401, 'invalid_token');

  await act(async () => phone.webSockets.getLastConnection().closeConnection(4401));

  await waitFor(() => expect(useSessionStore.getState().session.status).toBe('signed_out'));
});
