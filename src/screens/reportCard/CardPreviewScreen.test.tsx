import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportCard } from '@/components/reportCard/ReportCard';

const getButton = (name) => screen.getByRole('button', { name });

function listCardViews(handlerName) {
  return screen
    .UNSAFE_getByType(ReportCard)
    .findAll((node) => typeof node.type === 'string' && node.props[handlerName]);
}

/** Jest lays nothing out, so this reports a one-line title and a large photo area. */
async function completeLayout() {
  await waitFor(() => screen.UNSAFE_getByType(ReportCard));
  fireEvent(listCardViews('onLayout')[0], 'layout', {
    nativeEvent: { layout: { width: 492, height: 34 } },
  });
  fireEvent(listCardViews('onLayout')[1], 'layout', {
    nativeEvent: { layout: { width: 492, height: 345 } },
  });
}

const findCardImage = () => screen.findByLabelText(/^Report card · /);

async function openPreview(visit = {}, outcomes = {}) {
  const phone = await createPhoneWithStay({ visits: [visit] });
  phone.device.setOutcomes(outcomes);
  await launchApp(phone, { name: 'CardPreview', params: { visitId: phone.visits[0].visit.id } });
  await completeLayout();
  return phone;
}

async function openCapturedCard(visit, outcomes) {
  const phone = await openPreview(visit, outcomes);
  await findCardImage();
  return phone;
}

it('disables Send while a photo is loading', async () => {
  await openPreview({ photos: ['miso-1'] });

  expect(getButton('Send to Marie Roy')).toBeDisabled();
});

it('describes the card to a screen reader', async () => {
  await openCapturedCard({ tasks: ['fed'], note: 'All is well.' });

  expect(screen.getByLabelText(/Rue Fabre, Montréal · Fed · All is well\.$/)).toBeOnTheScreen();
});

it('captures the card without a photo that fails to load, and says so', async () => {
  await openPreview({ photos: ['miso-1', 'miso-2'] });

  fireEvent(listCardViews('onError')[0], 'error');
  await completeLayout();
  fireEvent(listCardViews('onLoad')[0], 'load');

  expect(await findCardImage()).toBeOnTheScreen();
  expect(screen.getByText('1 photo can’t be opened and isn’t on the card.')).toBeOnTheScreen();
});

it('captures again after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const phone = await openPreview({}, { cardCapture: 'failure' });
  await screen.findByText('Couldn’t create the card');
  phone.device.setOutcomes({ cardCapture: 'success' });

  await pressButton('Try again');
  await completeLayout();

  expect(await findCardImage()).toBeOnTheScreen();
});

it('opens one sheet for rapid taps on Send and Share', async () => {
  const phone = await openCapturedCard();

  await act(async () => {
    fireEvent.press(getButton('Send to Marie Roy'));
    fireEvent.press(getButton('Send to Marie Roy'));
    fireEvent.press(getButton('Share with another app'));
  });
  await screen.findByText('Card sent');

  expect(phone.device.listEvents('file_shared')).toHaveLength(1);
});

it('leaves the card unsent when the share sheet fails', async () => {
  const phone = await openCapturedCard();
  jest
    .spyOn(phone.dependencies.shareSheet, 'shareFile')
    .mockRejectedValue(new Error('No activity'));

  await pressButton('Send to Marie Roy');

  expect(await screen.findByText(/^Couldn’t send the card/)).toBeOnTheScreen();
  expect(getButton('Send to Marie Roy')).toBeEnabled();
});

it('returns to the unsent state after Undo', async () => {
  await openCapturedCard({ isCardSent: true });

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Send to Marie Roy' })).toBeEnabled();
});

it('resends a sent card', async () => {
  const phone = await openCapturedCard({ isCardSent: true });

  await pressButton('Send again');

  await waitFor(() => expect(phone.device.listEvents('file_shared')).toHaveLength(1));
});

it('confirms a saved image', async () => {
  await openCapturedCard();

  await pressButton('Save image');

  expect(await screen.findByText('Saved to your photos.')).toBeOnTheScreen();
});

it('leads to the system settings when saving is denied', async () => {
  const phone = await openCapturedCard({}, { photoAccess: 'denied' });

  await pressButton('Save image');
  await pressButton('Open settings');

  expect(phone.device.listEvents('system_settings_opened')).toHaveLength(1);
});

it('says that a deleted visit no longer exists', async () => {
  await launchApp(await createPhoneWithStay(), {
    name: 'CardPreview',
    params: { visitId: 'deleted' },
  });

  expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
});
