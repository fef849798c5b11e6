import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnerCard } from '@/components/client/OwnerCard';
import { PetCard } from '@/components/client/PetCard';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StayRow } from '@/components/stay/StayRow';
import { PAGE_MARGIN, SPACING } from '@/config/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ScreenProps } from '@/navigation/routes';
import { readClientProfile } from '@/services/client/clientService';

export function ClientDetailScreen({ route, navigation }: ScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const query = useScreenQuery(['client', clientId], (scope) => readClientProfile(scope, clientId));
  const title = t('clients.detail.title');

  return (
    <QueryContent query={query} fallbackHeader={<ScreenHeader title={title} />}>
      {({ client, pets, stays }) => {
        const currentPets = pets.filter((pet) => pet.archivedAt === null);
        return (
          <Screen
            body="fixed"
            header={
              <ScreenHeader
                title={title}
                rightAction={
                  <Button
                    variant="text"
                    size="compact"
                    label={t('common.edit')}
                    aria-label={t('clients.editClient')}
                    onPress={() => navigation.navigate('ClientForm', { clientId })}
                  />
                }
              />
            }
            footer={
              <Button
                icon="add"
                label={t('stays.newStay')}
                onPress={() => navigation.navigate('StayForm', { clientId })}
              />
            }
          >
            <FlashList
              data={stays}
              keyExtractor={({ stay }) => stay.id}
              renderItem={({ item }) => <StayRow {...item} currentTime={currentTime} />}
              ListHeaderComponent={
                <View style={styles.header}>
                  <OwnerCard client={client} pets={currentPets} />
                  {currentPets.length > 0 && <SectionTitle title={t('clients.pets')} />}
                  {currentPets.map((pet) => (
                    <PetCard key={pet.id} pet={pet} />
                  ))}
                  <SectionTitle title={t('clients.detail.stays')} />
                </View>
              }
              ListEmptyComponent={
                <EmptyState
                  size="compact"
                  illustration="restDay"
                  title={t('clients.detail.noStays.title')}
                  message={t('clients.detail.noStays.message')}
                />
              }
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.content}
            />
          </Screen>
        );
      }}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
});
