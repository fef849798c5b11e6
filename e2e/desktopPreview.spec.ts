import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the desktop panel scripts the app in its phone-sized frame', async ({ page }) => {
  await page.goto('/');
  const app = page.getByTitle('Visitail').contentFrame();

  await page.getByLabel('network').selectOption('offline');
  await app.getByRole('textbox').fill('sitter@example.com');
  await app.getByRole('button', { name: 'Email me a code' }).click();

  await expect(app.getByText('Can’t reach Visitail')).toBeVisible();
});
