import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSetting, useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { updateSettings } from '../../store/settings';
import { SPACING } from '../../theme/spacing';
import { LocationStatusRow } from '../location/LocationStatusRow';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TabScreen, useTabContentStyle } from '../ui/TabScreen';
import { useOptionSheet } from '../ui/useOptionSheet';
import { SettingRow } from './SettingRow';
import { StatCards } from './StatCards';

const THEMES = ['light', 'dark', 'system'] as const;
const CAPTURE_TAB_POSITIONS = ['left', 'centre', 'right'] as const;
const LANGUAGES = ['system', 'en', 'zh-Hans'] as const;

function ThemeSection(): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  return (
    <Section title={t('profile.appearance')}>
      <SegmentedControl
        label={t('profile.appearance')}
        options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={useSetting('theme')}
        onChange={(theme) => updateSettings(stores, { theme })}
      />
    </Section>
  );
}

function CaptureTabSection(): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  return (
    <Section title={t('profile.cameraButton')}>
      <SegmentedControl
        label={t('profile.cameraButton')}
        options={CAPTURE_TAB_POSITIONS.map((value) => ({ value, label: t(`profile.positions.${value}`) }))}
        value={useSetting('captureTabPosition')}
        onChange={(captureTabPosition) => updateSettings(stores, { captureTabPosition })}
      />
    </Section>
  );
}

function LanguageRow(): ReactElement {
  const t = useTranslation();
  const stores = useStores();
  const showOptions = useOptionSheet();
  const selectedLanguage = useSetting('language');
  const options = LANGUAGES.map((language) => ({
    key: language,
    title: t(`profile.languages.${language}`),
    isSelected: language === selectedLanguage,
    onSelect: () => updateSettings(stores, { language }),
  }));
  return (
    <SettingRow
      icon="language-outline"
      title={t('profile.language')}
      value={t(`profile.languages.${selectedLanguage}`)}
      onPress={() => showOptions(t('profile.language'), options)}
    />
  );
}

export function ProfileScreen(): ReactElement {
  const t = useTranslation();
  const contentStyle = useTabContentStyle();
  const timerLimit = t('profile.timerLimitValue', { count: useSetting('maxRunningTimers') });

  return (
    <TabScreen overline={t('profile.overline')} title={t('common.tabs.profile')}>
      <ScrollView contentContainerStyle={[contentStyle, styles.sections]}>
        <StatCards />
        <ThemeSection />
        <CaptureTabSection />
        <RowGroup>
          <SettingRow icon="timer-outline" title={t('profile.timerLimit')} value={timerLimit} />
          <LocationStatusRow />
          <LanguageRow />
        </RowGroup>
        <Section title={t('profile.yourData')}>
          <RowGroup>
            <SettingRow
              icon="time-outline"
              title={t('capture.history.title')}
              onPress={() => router.push('/history')}
            />
            <SettingRow
              icon="archive-outline"
              title={t('backup.title')}
              onPress={() => router.push('/backup')}
            />
            <SettingRow
              icon="shield-checkmark-outline"
              title={t('profile.privacy.title')}
              onPress={() => router.push('/privacy')}
            />
          </RowGroup>
        </Section>
        <Section title={t('profile.about')}>
          <RowGroup>
            <SettingRow
              icon="information-circle-outline"
              title={t('profile.version')}
              value={Constants.expoConfig?.version}
            />
            <SettingRow
              icon="document-text-outline"
              title={t('profile.licences.title')}
              onPress={() => router.push('/licences')}
            />
          </RowGroup>
        </Section>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg },
});
