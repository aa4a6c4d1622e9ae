import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const SECTIONS = [
  {
    name: 'leaves',
    topics: [
      { name: 'photos', tone: 'pickup', icon: 'camera' },
      { name: 'speech', tone: 'medicine', icon: 'mic' },
      { name: 'address', tone: 'travel', icon: 'globe' },
    ],
  },
  {
    name: 'stays',
    topics: [
      { name: 'records', tone: 'food', icon: 'phone-portrait' },
      { name: 'location', tone: 'place', icon: 'location' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const t = useTranslation();
  const services = useServices();
  return (
    <ScrollScreen title={t('profile.privacy.title')}>
      <Text variant="heading" style={styles.headline}>
        {t('profile.privacy.headline')}
      </Text>
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`profile.privacy.${section.name}`)}>
          <RowGroup>
            {section.topics.map(({ name, tone, icon }) => (
              <View key={name} style={styles.topic}>
                <IconTile tone={tone} icon={icon} />
                <View style={styles.texts}>
                  <Text variant="label">{t(`profile.privacy.${name}.title`)}</Text>
                  <Text color="textMuted" selectable>
                    {t(`profile.privacy.${name}.body`)}
                  </Text>
                </View>
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
      <Button
        variant="secondary"
        icon="settings-outline"
        label={t('profile.privacy.permissions')}
        onPress={() => void services.openSystemSettings()}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: SPACING.xs },
  topic: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
