import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { OPEN_SOURCE_PROJECTS } from './openSourceProjects';

const GROUP_NAMES = ['design', 'app', 'server'] as const;

export function LicencesScreen(): ReactElement {
  const t = useTranslation();
  return (
    <ScrollScreen title={t('profile.licences.title')}>
      <Text color="textMuted" style={styles.intro}>
        {t('profile.licences.intro')}
      </Text>
      {GROUP_NAMES.map((groupName) => (
        <Section key={groupName} title={t(`profile.licences.groups.${groupName}`)}>
          <RowGroup>
            {OPEN_SOURCE_PROJECTS[groupName].map(({ name, licence, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={licence}
                trailing={<Icon name="open-outline" size={18} color="textMuted" />}
                onPress={() => void Linking.openURL(url)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.xs },
});
