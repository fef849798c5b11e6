import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { PlanSection } from '@/components/billing/PlanSection';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { RevokeAllJournalsRow } from '@/components/journal/RevokeAllJournalsRow';
import { AccentBand } from '@/components/settings/AccentBand';
import { PreferenceRow } from '@/components/settings/PreferenceRow';
import { ProfileSummary } from '@/components/settings/ProfileSummary';
import { useConfirmSignOut } from '@/hooks/settings/useConfirmSignOut';
import { useLegalPages } from '@/hooks/settings/useLegalPages';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { LANGUAGE_OPTIONS } from '@/i18n/languageOptions';
import { updatePreferences } from '@/services/preferenceService';
import { usePreferenceStore } from '@/store/preferenceStore';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferenceStore();
  const { mutate: savePreferences } = useAccountMutation(updatePreferences);
  const openLegalPage = useLegalPages();
  const confirmSignOut = useConfirmSignOut();

  return (
    <Screen background="plain" backdrop={<AccentBand />}>
      <PageTitle title={t('settings.title')} />
      <ProfileSummary />
      <PlanSection />
      <SettingsGroup title={t('settings.preferences')}>
        <PreferenceRow
          icon="language"
          tone="info"
          label={t('settings.language')}
          overrides={LANGUAGE_OPTIONS}
          value={preferences.language}
          onChange={(language) => savePreferences({ language })}
        />
        <PreferenceRow
          icon="contrast"
          tone="warning"
          label={t('settings.appearance')}
          overrides={[
            { value: 'light', label: t('settings.light') },
            { value: 'dark', label: t('settings.dark') },
          ]}
          value={preferences.appearance}
          onChange={(appearance) => savePreferences({ appearance })}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.data')}>
        <SettingsRow
          icon="phone-portrait"
          tone="success"
          label={t('settings.localRecords')}
          description={t('settings.localRecordsDetail')}
        />
        <RevokeAllJournalsRow />
      </SettingsGroup>
      <SettingsGroup
        title={t('settings.about')}
        footnote={t('settings.version', { version: Constants.expoConfig?.version })}
      >
        <SettingsRow
          icon="shield-checkmark"
          tone="info"
          label={t('settings.legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <SettingsRow
          icon="document-text"
          label={t('settings.legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.account')}>
        <SettingsRow
          icon="log-out"
          tone="neutral"
          label={t('settings.signOut.label')}
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <SettingsRow
          icon="trash"
          tone="danger"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
