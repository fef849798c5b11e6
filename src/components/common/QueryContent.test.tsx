import '@/i18n/i18n';

import { NavigationContext } from '@react-navigation/native';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { QueryContent } from './QueryContent';
import { Text } from './Text';

function renderQuery(queryFn) {
  const queryClient = new QueryClient();
  const navigation = { goBack: jest.fn() };

  function PetName() {
    const query = useQuery(
      { queryKey: ['pet'], queryFn, retry: false, gcTime: Infinity },
      queryClient
    );
    return <QueryContent query={query}>{(name) => <Text>{name}</Text>}</QueryContent>;
  }

  render(
    <NavigationContext value={navigation}>
      <PetName />
    </NavigationContext>
  );
  return { navigation };
}

it('shows a spinner while the query is pending', () => {
  renderQuery(() => new Promise(() => {}));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('renders the data', async () => {
  renderQuery(() => 'Miso');

  expect(await screen.findByText('Miso')).toBeOnTheScreen();
});

it('renders the data after a failed query is retried', async () => {
  renderQuery(
    jest.fn().mockRejectedValueOnce(new Error('database is locked')).mockResolvedValue('Miso')
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Miso')).toBeOnTheScreen();
});

it('offers to go back when the record no longer exists', async () => {
  const { navigation } = renderQuery(() => null);

  fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

it('keeps the data when a refetch fails', () => {
  render(
    <QueryContent query={{ data: 'Miso', isError: true }}>
      {(name) => <Text>{name}</Text>}
    </QueryContent>
  );

  expect(screen.getByText('Miso')).toBeOnTheScreen();
});
