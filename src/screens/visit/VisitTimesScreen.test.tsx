import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { launchApp } from '@dev/testing/launchApp';
import { openVisitLog } from '@dev/testing/openVisitLog';
import { pickDateTime } from '@dev/testing/pickDateTime';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

describe('a past visit', () => {
  beforeEach(async () => {
    const phone = await createPhoneWithVisit({ visit: { status: 'finished', start: [-2, 7, 0] } });
    await launchApp(phone, { name: 'VisitTimes', params: { stayId: phone.stayId } });
  });

  it('opens its log, with an end that followed the start across midnight', async () => {
    await pickDateTime(/^Start date/, '2027-01-11T12:00');
    await pickDateTime(/^Start time/, '2027-01-11T23:45');

    await pressButton('Add visit');

    expect(
      await screen.findByText('Jan 11, 11:45 PM – Jan 12, 12:15 AM · 30 min')
    ).toBeOnTheScreen();
  });

  it('keeps an entered end when the start changes', async () => {
    await pickDateTime(/^End time/, '2027-01-12T09:00');

    await pickDateTime(/^Start time/, '2027-01-12T08:15');

    expect(screen.getByText('Duration: 45 min')).toBeOnTheScreen();
  });

  it('names the dates of the stay for a date outside it, and keeps the entry', async () => {
    await pickDateTime(/^Start date/, '2027-01-09T12:00');

    await pressButton('Add visit');

    expect(await screen.findByText('Choose a day of the stay: Jan 10 – 14.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Start date.*Jan 9/ })).toBeOnTheScreen();
  });

  it('asks before leaving with changes', async () => {
    await pickDateTime(/^Start time/, '2027-01-12T08:15');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a forgotten Finish', () => {
  beforeEach(async () => {
    await openVisitLog({ visit: { start: [-1, 18, 0] } });
    await pressButton('Set end time');
  });

  it('shows the captured start without a field', async () => {
    expect(await screen.findByText('Started Jan 11, 6:00 PM')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Start/ })).not.toBeOnTheScreen();
  });

  it('is replaced by Card Preview, together with the log', async () => {
    await pickDateTime(/^End time/, '2027-01-11T18:40');

    await pressButton('Finish visit');

    expect(await screen.findByRole('button', { name: 'Edit visit' })).toBeOnTheScreen();
    expect(screen.queryByText('Tasks', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
