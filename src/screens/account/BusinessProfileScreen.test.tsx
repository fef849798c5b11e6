import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { enterText } from '@dev/testing/enterText';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { SampleReportCard } from '@/components/reportCard/SampleReportCard';

let phone: SignedInPhone;

async function pickLogo() {
  await pressButton('Add a logo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change logo' });
}

describe('onboarding', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone({ businessName: null });
  });

  it('requires a business name', async () => {
    await launchApp(phone);
    await enterText('Business name', '   ');

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the name/);
  });

  it('leads to the tabs without a connection', async () => {
    phone.device.setOutcomes({ network: 'offline' });
    await launchApp(phone);
    await enterText('Business name', 'Pattes de velours');

    await pressButton('Continue');

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });

  it('proposes the phone’s language for clients', async () => {
    phone.dependencies.deviceLocale.getLanguageCodes = () => ['es'];

    await launchApp(phone);

    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });
});

describe('editing', () => {
  beforeEach(async () => {
    phone = await createSignedInPhone();
    await launchApp(phone, { name: 'BusinessProfile' });
  });

  it('passes unsaved changes to the sample card', async () => {
    await enterText('Business name', 'Pattes de velours');
    await userEvent.press(screen.getByRole('radio', { name: 'Green' }));
    await pickLogo();

    expect(screen.UNSAFE_getByType(SampleReportCard).props).toMatchObject({
      businessName: 'Pattes de velours',
      accentColor: 'green',
      logoUri: expect.stringMatching(/^file:/),
    });
  });

  it('uploads the profile right after a save', async () => {
    await enterText('Business name', 'Pattes de velours');

    await pressButton('Save');

    await waitFor(() => expect(phone.server.account.businessName).toBe('Pattes de velours'));
  });

  it('keeps what was typed when the save fails', async () => {
    await enterText('Business name', 'Pattes de velours');
    phone.device.setOutcomes({ storage: 'full' });

    await pressButton('Save');

    await screen.findByText(/Couldn’t save/);
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Pattes de velours');
  });

  it('asks before discarding a picked logo', async () => {
    await pickLogo();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
