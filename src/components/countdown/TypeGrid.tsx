import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CountdownType } from '../../domain/records';
import { useCountdownTypes } from '../../hooks/useCountdownTypes';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS, SPACING } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Emoji } from '../ui/Emoji';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowLayout } from '../ui/useIsNarrowLayout';

interface TypeGridProps {
  selectedTypeId: string;
  onSelect(type: CountdownType): void;
}

export function TypeGrid({ selectedTypeId, onSelect }: TypeGridProps): ReactElement {
  const t = useTranslation();
  const styles = useStyles();
  const { countdownTypes } = useStores();
  const types = useCountdownTypes();
  const isNarrow = useIsNarrowLayout();
  const cellStyle = [styles.cell, isNarrow && styles.wideCell];
  const editableType = types.find(({ id, builtIn }) => id === selectedTypeId && !builtIn);

  const isCreatingType = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isCreatingType.current = false;
    }, []),
  );

  function openNewTypeForm(): void {
    isCreatingType.current = true;
    router.push('/countdown-type');
  }

  // The user creates a type from this grid in order to start it. Undo and an import also add types.
  const selectAddedType = useEffectEvent((storedTypes: readonly CountdownType[]) => {
    if (!isCreatingType.current) return;
    const addedType = storedTypes.find((stored) => !types.some(({ id }) => id === stored.id));
    if (addedType && addedType.id !== selectedTypeId) onSelect(addedType);
  });
  useEffect(() => countdownTypes.subscribe(({ records }) => selectAddedType(records)), [countdownTypes]);

  return (
    <View>
      <View style={styles.grid}>
        {types.map((type) => (
          <View key={type.id} style={cellStyle}>
            <Touchable
              role="radio"
              aria-checked={type.id === selectedTypeId}
              aria-label={type.name}
              onPress={() => onSelect(type)}
              style={[styles.tile, type.id === selectedTypeId && styles.selectedTile]}
            >
              <Emoji emoji={type.emoji} size={28} />
              <Text variant="captionStrong" align="center" numberOfLines={2}>
                {type.name}
              </Text>
            </Touchable>
          </View>
        ))}
        <View style={cellStyle}>
          <Touchable onPress={openNewTypeForm} style={[styles.tile, styles.newTile]}>
            <Icon name="add" size={30} color="textMuted" />
            <Text variant="captionStrong" color="textMuted" align="center">
              {t('countdown.newType')}
            </Text>
          </Touchable>
        </View>
      </View>
      {editableType && (
        <Button
          variant="link"
          size="small"
          icon="create-outline"
          label={t('countdown.editNamedType', { name: editableType.name })}
          onPress={() => router.push({ pathname: '/countdown-type', params: { id: editableType.id } })}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.selection,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  newTile: { borderStyle: 'dashed', borderColor: colors.textMuted, backgroundColor: colors.background },
  editButton: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
}));
