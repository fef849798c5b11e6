import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ClientRow } from '@/components/client/ClientRow';
import { NoClientsState } from '@/components/client/NoClientsState';
import { NoResultsState } from '@/components/client/NoResultsState';
import { IconButton } from '@/components/common/IconButton';
import { PageTitle } from '@/components/common/PageTitle';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { PAGE_MARGIN, SPACING } from '@/config/theme';
import { filterBySearch } from '@/domain/text';
import { toLocalDate } from '@/domain/time';
import { useAddClient } from '@/hooks/client/useAddClient';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { readClientSummaries } from '@/services/client/clientListService';

export function ClientsScreen() {
  const { t } = useTranslation();
  const addClient = useAddClient();
  const [searchText, setSearchText] = useState('');
  const today = toLocalDate(useCurrentTime());
  const query = useScreenQuery(['clients', today], readClientSummaries);
  const clientCount = query.data?.length ?? 0;

  function handleAddClient() {
    // A remaining search would hide the new client.
    setSearchText('');
    addClient();
  }

  return (
    <Screen body="fixed">
      <PageTitle
        title={t('clients.title')}
        subtitle={clientCount > 0 ? t('clients.clientCount', { count: clientCount }) : undefined}
        accessory={
          <IconButton
            icon="add"
            variant="primary"
            size={48}
            aria-label={t('clients.addClient')}
            onPress={handleAddClient}
          />
        }
        style={styles.header}
      />
      <QueryContent query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
              <NoClientsState />
            </ScrollView>
          ) : (
            <>
              <SearchField
                label={t('clients.search')}
                value={searchText}
                onChangeText={setSearchText}
                style={styles.header}
              />
              <FlashList
                data={filterBySearch(summaries, searchText)}
                keyExtractor={({ client }) => client.id}
                renderItem={({ item }) => <ClientRow summary={item} />}
                ListEmptyComponent={NoResultsState}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: PAGE_MARGIN, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
  empty: { flexGrow: 1 },
});
