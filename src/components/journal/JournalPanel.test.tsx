import { TEST_START_TIME } from '@dev/testing/createTestPhone';
import { deferResponse } from '@dev/testing/deferResponse';
import {
  CREATE_LINK_ROUTE,
  createSharedPhone,
  createUnsharedPhone,
  stopWorker,
  type JournalPhone,
} from '@dev/testing/journalSetup';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { saveNote } from '@/services/visit/noteService';

async function openStay(phone: JournalPhone) {
  stopWorker();
  await launchApp(phone, { name: 'StayDetail', params: { stayId: phone.stayId } });
  await screen.findByRole('button', { name: 'Export PDF' });
}

it('leads to the paywall on the Free plan', async () => {
  await openStay(await createUnsharedPhone({ account: { plan: 'free' } }));

  await pressButton('Share journal');

  expect(await screen.findByRole('heading', { name: 'Visitail Pro' })).toBeVisible();
});

it('says that the link is being created', async () => {
  const phone = await createUnsharedPhone();
  deferResponse(phone.server, CREATE_LINK_ROUTE);
  await openStay(phone);

  await pressButton('Share journal');

  expect(await screen.findByText('Creating the private link…')).toBeVisible();
});

it('explains a share that fails offline', async () => {
  const phone = await createUnsharedPhone();
  phone.device.setOutcomes({ network: 'offline' });
  await openStay(phone);

  await pressButton('Share journal');

  expect(await screen.findByText(/^Can’t reach Visitail/)).toBeOnTheScreen();
});

it('explains a share sheet that cannot open', async () => {
  const phone = await createSharedPhone();
  jest
    .spyOn(phone.dependencies.shareSheet, 'shareText')
    .mockRejectedValue(new Error('No activity'));
  await openStay(phone);

  await pressButton('Share journal');
  await pressButton('Share with another app');

  expect(await screen.findByText(/^Couldn’t/)).toHaveTextContent(/send the link/);
});

it('offers revocation after a share whose response was lost', async () => {
  const phone = await createUnsharedPhone();
  phone.journalServer.selectFault = ({ route }) =>
    route === CREATE_LINK_ROUTE ? 'lost_response' : null;
  await openStay(phone);

  await pressButton('Share journal');

  expect(await screen.findByRole('button', { name: 'Revoke journal' })).toBeVisible();
});

it('keeps the link when the revocation is cancelled', async () => {
  await openStay(await createSharedPhone());

  await pressButton('Revoke journal');
  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Journal is live' })).toBeVisible();
});

it('shows "Link still active" until an offline revocation is confirmed', async () => {
  const phone = await createSharedPhone();
  phone.device.setOutcomes({ network: 'offline' });
  await openStay(phone);
  await pressButton('Revoke journal');
  await pressButton('Revoke');
  expect(await screen.findByText('Link still active')).toBeVisible();

  await act(async () => phone.device.setOutcomes({ network: 'online' }));

  expect(await screen.findByRole('heading', { name: 'Journal revoked' })).toBeVisible();
});

it('uploads pending changes on "Retry now"', async () => {
  const phone = await createSharedPhone();
  phone.journalServer.selectFault = () => 'unavailable';
  saveNote(phone.scope, { visitId: phone.visitId, note: 'Ate everything' });
  await openStay(phone);
  const retryButton = await screen.findByRole('button', { name: 'Retry now' });

  phone.journalServer.selectFault = () => null;
  fireEvent.press(retryButton);

  expect(await screen.findByText('In journal')).toBeVisible();
  expect(screen.queryByText('Journal not up to date')).toBeNull();
});

it('says that the page keeps its last content after Pro expires', async () => {
  const planExpiresAt = new Date(TEST_START_TIME + HOUR_MS).toISOString();
  const phone = await createSharedPhone({ account: { plan: 'pro_yearly', planExpiresAt } });
  phone.clock.advanceTime(2 * HOUR_MS);

  await openStay(phone);

  expect(screen.getByText(/The page still shows its last content/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Revoke journal' })).toBeVisible();
});

it('replaces a newer journal only after confirmation', async () => {
  const phone = await createSharedPhone();
  const getServerSnapshot = () => phone.journalServer.snapshotsByStayId.get(phone.stayId)!;
  getServerSnapshot().revision = 7;
  saveNote(phone.scope, { visitId: phone.visitId, note: 'Restored' });
  await openStay(phone);

  await pressButton('Replace journal');
  expect(getServerSnapshot().revision).toBe(7);
  await pressButton('Replace');

  await waitFor(() => expect(getServerSnapshot().revision).toBe(8));
});

it('reports a missing photo and marks its visit', async () => {
  await openStay(await createSharedPhone({ visit: { hasMissingPhoto: true } }));

  expect(await screen.findByText(/^1 photo is missing or damaged/)).toBeVisible();
  expect(await screen.findByText('Upload failed')).toBeVisible();
});

it('offers no sharing 72 hours after the stay', async () => {
  const phone = await createSharedPhone();
  phone.clock.advanceTime(7 * 24 * HOUR_MS);

  await openStay(phone);

  expect(screen.getByRole('heading', { name: 'Journal closed' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share journal' })).toBeNull();
});

it('shows a view that happened while the app was disconnected', async () => {
  const phone = await createSharedPhone();
  await openStay(phone);
  const link = phone.journalServer.findLink(phone.stayId)!;
  link.lastViewedAt = new Date(2027, 0, 12, 8, 12).toISOString();

  await act(async () => phone.webSockets.getLastConnection().acceptConnection());

  expect(await screen.findByText('Opened 8:12 AM')).toBeVisible();
});

it('shows an expiry that the server reports', async () => {
  const phone = await createSharedPhone();
  const { journalServer, webSockets, stayId } = phone;
  await openStay(phone);
  journalServer.findLink(stayId)!.state = 'expired';

  await act(async () =>
    webSockets.getLastConnection().sendEvent({ type: 'journal.expired', stayId })
  );

  expect(await screen.findByRole('heading', { name: 'Journal expired' })).toBeVisible();
});

it('pauses when the server reports that the entitlement has ended', async () => {
  const phone = await createSharedPhone();
  await openStay(phone);
  phone.server.account.plan = 'free';

  await act(async () =>
    phone.webSockets.getLastConnection().sendEvent({ type: 'entitlement.updated' })
  );

  expect(await screen.findByRole('heading', { name: 'Journal is paused' })).toBeVisible();
});
