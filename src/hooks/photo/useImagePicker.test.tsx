import type { MemoryPhotoPicker } from '@dev/fakes/memoryImages';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';
import { renderHook, screen, waitFor } from '@testing-library/react-native';

import { useImagePicker } from './useImagePicker';

import { i18n } from '@/i18n/i18n';
import type { TemporaryImage } from '@/platform/imageProcessor';
import { DependenciesContext } from '@/providers/DependenciesContext';
import { SessionProviders } from '@/providers/SessionProviders';

async function pickImage(selection: MemoryPhotoPicker['selection']) {
  const phone = await createSignedInPhone();
  phone.photoPicker.selection = selection;
  const { result } = renderHook(
    () => useImagePicker({ maxSidePx: 512, format: 'png', quality: 1 }),
    {
      wrapper: ({ children }) => (
        <DependenciesContext value={phone.dependencies}>
          <SessionProviders scope={phone.scope}>{children}</SessionProviders>
        </DependenciesContext>
      ),
    }
  );

  let image: TemporaryImage | null | undefined;
  void result.current('library').then((pickedImage) => (image = pickedImage));
  await waitFor(() => expect(image).toBeDefined());
  return image;
}

it('resolves to the resized image', async () => {
  expect(await pickImage([{ width: 2048, height: 1024 }])).toMatchObject({
    width: 512,
    height: 256,
  });
});

it('resolves to null after a cancellation', async () => {
  expect(await pickImage([])).toBeNull();
});

it('explains an unreadable file', async () => {
  expect(await pickImage(['unreadable'])).toBeNull();
  expect(screen.getByText(i18n.t('photos.unreadable', { count: 1 }))).toBeOnTheScreen();
});
