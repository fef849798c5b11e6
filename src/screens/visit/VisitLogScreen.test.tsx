import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { enterText } from '@dev/testing/enterText';
import { launchApp } from '@dev/testing/launchApp';
import { openVisitLog, pressFinishVisit } from '@dev/testing/openVisitLog';
import { pressButton } from '@dev/testing/pressButton';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { NoteCard } from '@/components/visit/NoteCard';
import { CardPreviewScreen } from '@/screens/reportCard/CardPreviewScreen';

describe('tasks', () => {
  it('saves every toggle of a burst that arrives before a render', async () => {
    const phone = await openVisitLog();
    const tiles = ['Fed', 'Water', 'Play', 'Water', 'Litter'].map((name) =>
      screen.getByRole('checkbox', { name })
    );

    await act(async () => tiles.forEach((tile) => fireEvent.press(tile)));

    await screen.findByRole('checkbox', { name: 'Litter', checked: true });
    expect(phone.readDetails().visit.tasks).toEqual(['fed', 'play', 'litter']);
  });

  it('plays a haptic on a toggle', async () => {
    const phone = await openVisitLog();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Fed' }));

    await screen.findByRole('checkbox', { name: 'Fed', checked: true });
    expect(phone.device.listEvents('haptic_played')).toHaveLength(1);
  });

  it('leaves a task unselected and explains when the disk is full', async () => {
    const phone = await openVisitLog();
    phone.device.setOutcomes({ storage: 'full' });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Fed' }));

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Fed' })).not.toBeChecked();
  });

  it('adds a custom task', async () => {
    await openVisitLog();
    await pressButton('More');

    await enterText('Your own task', ' Mail  brought in');
    await pressButton('Add task');

    expect(await screen.findByRole('checkbox', { name: 'Mail brought in' })).toBeChecked();
  });

  it('keeps the text of a fifth custom task, with a message', async () => {
    await openVisitLog({ visit: { tasks: ['custom:A', 'custom:B', 'custom:C', 'custom:D'] } });
    await pressButton('More');

    await enterText('Your own task', 'Mail');
    await pressButton('Add task');

    expect(await screen.findByText(/up to 4 of your own tasks/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your own task')).toHaveDisplayValue('Mail');
  });
});

describe('the note', () => {
  afterEach(() => jest.useRealTimers());

  it('renders nothing outside the note card while it is typed', async () => {
    // With real timers, a slow machine would count a late render of the launch.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const phone = await openVisitLog();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    const noteElements = new Set(screen.UNSAFE_getByType(NoteCard).findAll(() => true));
    const otherElements = screen.UNSAFE_root.findAll((element) => !noteElements.has(element));
    // A component that renders gives its children new props objects.
    const initialProps = otherElements.map((element) => element.props);

    await userEvent.type(screen.getByLabelText('Note'), 'Purring');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    const renderedElements = otherElements.filter(
      (element, index) => element.props !== initialProps[index]
    );
    expect(phone.readDetails().visit.note).toBe('Purring');
    expect(renderedElements.length).toBe(0);
  });

  it('shows the latest text when the log is reopened', async () => {
    await openVisitLog();
    await enterText('Note', 'Purring');

    await pressButton('Back');
    await pressButton(/^Continue visit/);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Purring');
  });

  it('keeps pasted text over the limit, with its message, across a restart', async () => {
    const phone = await openVisitLog();
    await enterText('Note', 'x'.repeat(520));

    await launchApp(phone, { name: 'VisitLog', params: { visitId: phone.visitId } });

    expect(await screen.findByText(/20 characters too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(520));
  });

  it('inserts a phrase in the language of the client', async () => {
    await openVisitLog({ client: { lang: 'es' } });

    await pressButton('All is well');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Todo va bien.');
  });

  it('asks before leaving text that could not be saved', async () => {
    const phone = await openVisitLog();
    phone.device.setOutcomes({ storage: 'full' });
    await enterText('Note', 'Purring');
    await screen.findByText(/Couldn’t save/);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('offers to call the owner when the visit needs attention', async () => {
  const phone = await openVisitLog();

  await userEvent.press(screen.getByRole('switch', { name: 'Needs your attention' }));
  await pressButton('Call the owner');

  expect(phone.device.listEvents('url_opened')).toMatchObject([{ url: 'tel:+15145550134' }]);
});

it('shows the notes of the pets', async () => {
  await openVisitLog({ client: { pets: [{ notes: 'Hides under the bed.' }] } });

  expect(screen.getByText('Miso · Hides under the bed.')).toBeOnTheScreen();
});

it('asks about unanswered medication instead of finishing', async () => {
  const phone = await openVisitLog({ client: { pets: [{ medications: [{}] }] } });

  await pressFinishVisit();

  expect(await screen.findByText('Was the medication given?')).toBeOnTheScreen();
  expect(phone.readDetails().visit.status).toBe('in_progress');
});

it('opens with Finish disabled, so that a double tap cannot reach it', async () => {
  // The second opening renders synchronously, from the cache.
  await openVisitLog();
  await pressButton('Back');
  const continueButton = await screen.findByRole('button', { name: /^Continue visit/ });

  fireEvent.press(continueButton);

  expect(screen.getByRole('button', { name: 'Finish visit' })).toBeDisabled();
});

it('is replaced by Card Preview on Finish', async () => {
  await openVisitLog();

  await pressFinishVisit();

  expect(await screen.findByRole('button', { name: 'Edit visit' })).toBeOnTheScreen();
  expect(screen.queryByText('Tasks', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps the visit when discarding is cancelled', async () => {
  const phone = await openVisitLog();

  await pressButton('More actions');
  await pressButton('Discard visit');
  await pressButton('Cancel');

  expect(phone.readDetails().visit.status).toBe('in_progress');
});

describe('a finished visit opened from Card Preview', () => {
  beforeEach(async () => {
    const phone = await createPhoneWithVisit({ visit: { status: 'finished' } });
    await launchApp(phone, { name: 'CardPreview', params: { visitId: phone.visitId } });
    await pressButton('Edit visit');
  });

  it('returns to that Card Preview on Done', async () => {
    await pressButton('Done');

    await screen.findByRole('button', { name: 'Edit visit' });
    expect(screen.UNSAFE_queryAllByType(CardPreviewScreen).length).toBe(1);
  });

  it('closes both screens when it is deleted', async () => {
    await pressButton('More actions');
    await pressButton('Delete visit');
    await screen.findByText('Delete this visit?');

    await pressButton('Delete visit');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
