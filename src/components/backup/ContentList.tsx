import type { ComponentProps, ReactElement } from 'react';
import type { ContentCounts } from '../../domain/backup/countContents';
import { useLanguageTag, useTranslation } from '../../hooks/useTranslation';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ROWS: { name: keyof ContentCounts; tile: ComponentProps<typeof IconTile> }[] = [
  { name: 'reminders', tile: { tone: 'general' } },
  { name: 'countdowns', tile: { tone: 'countdown' } },
  { name: 'countdownTypes', tile: { tone: 'countdown', icon: 'grid' } },
  { name: 'pickups', tile: { tone: 'pickup' } },
  { name: 'places', tile: { tone: 'place' } },
  { name: 'photos', tile: { tone: 'travel', icon: 'images' } },
];

export function ContentList({ title, counts }: { title: string; counts: ContentCounts }): ReactElement {
  const t = useTranslation();
  const languageTag = useLanguageTag();
  return (
    <Section title={title}>
      <RowGroup>
        {ROWS.filter(({ name }) => counts[name] > 0).map(({ name, tile }) => (
          <ListRow
            key={name}
            title={t(`backup.contents.${name}`)}
            leading={<IconTile {...tile} size={32} />}
            trailing={<Text variant="button">{counts[name].toLocaleString(languageTag)}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
