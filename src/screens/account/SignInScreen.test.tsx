import { FAKE_SIGN_IN_CODE } from '@dev/fakes/api/accountRoutes';
import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import { createTestPhone, type TestPhone } from '@dev/testing/createTestPhone';
import { enterText } from '@dev/testing/enterText';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import { RESEND_DELAY_MS } from '@/domain/signIn';

let phone: TestPhone;

beforeEach(async () => {
  phone = createTestPhone({ businessName: null, plan: 'free' });
  await launchApp(phone);
});

async function submitEmail(email = 'marie@example.com') {
  await enterText('Email address', email);
  await pressButton('Email me a code');
}

function findOnboardingTitle() {
  return screen.findByRole('heading', { name: 'Make it yours' });
}

describe('email step', () => {
  it('requests a code for the normalized address', async () => {
    await submitEmail(' Marie@Example.com ');

    await screen.findByLabelText('Sign-in code');
    expect(phone.server.requests).toMatchObject([
      { body: { email: 'marie@example.com', lang: 'en' } },
    ]);
  });

  it('shows the server’s refusal of an address at the field', async () => {
    phone.server.routes['POST /auth/code'] = () => createErrorResponse(422, 'invalid_request');

    await submitEmail('marie..roy@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  it.each(['offline', 'timeout'] as const)('offers a retry after network=%s', async (network) => {
    phone.dependencies.httpClient.defaults.timeout = 1;
    phone.device.setOutcomes({ network });
    await submitEmail();
    await screen.findByText(/Can’t reach Visitail/);

    phone.device.setOutcomes({ network: 'online' });
    await pressButton('Try again');

    expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  it('accepts an earlier code when code requests are rate-limited', async () => {
    phone.server.routes['POST /auth/code'] = () =>
      createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 300 });
    await submitEmail();

    await pressButton('I already have a code');
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(await findOnboardingTitle()).toBeOnTheScreen();
  });
});

describe('code step', () => {
  beforeEach(() => submitEmail());

  it('signs in as soon as a code is pasted', async () => {
    await enterText('Sign-in code', '123 456');

    expect(await findOnboardingTitle()).toBeOnTheScreen();
  });

  it.each([
    [400, 'invalid_code', null, /That code isn’t right/],
    [400, 'code_expired', null, /That code has expired/],
    [429, 'too_many_attempts', 900, /Try again in 15 minutes/],
  ] as const)('explains a %i %s', async (status, code, retryAfterSeconds, expectedMessage) => {
    phone.server.routes['POST /auth/verify'] = () =>
      createErrorResponse(status, code, { retryAfterSeconds });

    await enterText('Sign-in code', '000000');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the code for a retry after a lost connection', async () => {
    await screen.findByLabelText('Sign-in code');
    phone.device.setOutcomes({ network: 'offline' });
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
    await screen.findByText(/Can’t reach Visitail/);

    phone.device.setOutcomes({ network: 'online' });
    await pressButton('Try again');

    expect(await findOnboardingTitle()).toBeOnTheScreen();
  });

  it('sends a new code once the countdown has ended', async () => {
    await screen.findByText('Send a new code in 30 s');

    phone.clock.advanceTime(RESEND_DELAY_MS);
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(phone.server.requests).toHaveLength(2);
  });

  it('returns to the typed address', async () => {
    await pressButton('Use another address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('marie@example.com');
  });

  it('explains a database that cannot be created', async () => {
    phone.device.setOutcomes({ storage: 'full' });

    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(await screen.findByText(/Couldn’t open your records/)).toBeOnTheScreen();
  });
});
