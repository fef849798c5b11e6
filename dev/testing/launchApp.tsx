import { act, cleanupAsync, renderAsync, waitFor } from '@testing-library/react-native';

import type { TestPhone } from './createTestPhone';
import { App } from '../../App';

import { TabNavigator } from '@/navigation/TabNavigator';
import type { StackRoutes } from '@/navigation/routes';
import { setSession } from '@/store/sessionStore';

type Destination = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

/** Renders the whole app, then opens `destination`. A second call on the same phone is a restart. */
export async function launchApp(phone: TestPhone, destination?: Destination): Promise<void> {
  await cleanupAsync();
  setSession({ status: 'loading' });
  const { queryAllByRole, UNSAFE_getByType } = await renderAsync(
    <App dependencies={phone.dependencies} />
  );

  await waitFor(() => expect(queryAllByRole(/button|tab/)).not.toHaveLength(0));
  if (!destination) return;

  const { navigation } = UNSAFE_getByType(TabNavigator).props;
  await act(async () => navigation.navigate(destination.name, destination.params));
}
