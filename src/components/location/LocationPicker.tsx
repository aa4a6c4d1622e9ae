import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationChoice } from '../../domain/location';
import { listSavedLocations, type SavedLocation } from '../../domain/place/listSavedLocations';
import { useAccessRefreshOnFocus, useLocationStatus } from '../../hooks/useLocationStatus';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { ValueField } from '../ui/FieldRow';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useOptionSheet, type SheetOption } from '../ui/useOptionSheet';

interface LocationPickerProps {
  choice: LocationChoice;
  /** The name of the place or pickup point. A saved location of this name is offered first. */
  name: string;
  recordId: string | undefined;
  /** Replaces the name of `choice`. */
  valueText?: string;
  /** Shown under the row, unless location access is restricted. */
  hint?: string;
  onChange(choice: LocationChoice): void;
}

export function LocationPicker({
  choice,
  name,
  recordId,
  valueText,
  hint,
  onChange,
}: LocationPickerProps): ReactElement {
  const t = useTranslation();
  const showOptions = useOptionSheet();
  const { restriction, canLocate, accessAction, runAccessAction } = useLocationStatus();
  useAccessRefreshOnFocus();
  const records = { places: useRecords('places'), pickups: useRecords('pickups') };
  const savedLocations = listSavedLocations(records, name, recordId);

  // The draft keeps `current`, so that the default returns when the user allows location.
  const type = choice.type === 'current' && !canLocate ? 'none' : choice.type;
  const currentLabel = t(restriction ? 'location.choices.currentIfAllowed' : 'location.choices.current');
  const selectedLocation = savedLocations.find(
    (saved) =>
      choice.type === 'saved' &&
      saved.lat === choice.lat &&
      saved.lng === choice.lng &&
      saved.name === (choice.name ?? saved.name),
  );
  const suggestion = type === 'saved' ? undefined : savedLocations.find(({ match }) => match === 'same');

  function selectSaved(saved: SavedLocation): void {
    onChange({ type: 'saved', name: saved.name, lat: saved.lat, lng: saved.lng });
  }

  function listOptions(): SheetOption[] {
    const currentOption: SheetOption = {
      key: 'current',
      title: currentLabel,
      subtitle: t('location.choiceHints.current'),
      leading: <IconTile tone="travel" icon="navigate" />,
      isSelected: type === 'current',
      onSelect: () => onChange({ type: 'current' }),
    };
    const noneOption: SheetOption = {
      key: 'none',
      title: t('location.choices.none'),
      subtitle: t('location.choiceHints.none'),
      leading: <IconTile tone="general" icon="remove" />,
      isSelected: type === 'none',
      onSelect: () => onChange({ type: 'none' }),
    };
    const savedOptions = savedLocations.map((saved) => ({
      key: `saved:${saved.name}`,
      title: saved.name,
      subtitle: joinDetails(
        saved.match === 'same' && t('location.choiceHints.sameName'),
        t(`location.choiceHints.${saved.kind}`),
      ),
      leading: <IconTile tone={saved.kind} />,
      isSelected: saved === selectedLocation,
      onSelect: () => selectSaved(saved),
    }));
    return [...(canLocate ? [currentOption] : []), noneOption, ...savedOptions];
  }

  const choiceText =
    type === 'current' ? currentLabel : (selectedLocation?.name ?? t(`location.choices.${type}`));
  // Saving asks for the permission, so the default of a new record needs no explanation.
  const visibleRestriction = restriction === 'notAsked' && type !== 'saved' ? undefined : restriction;
  const message = visibleRestriction ? t(`location.explanations.${visibleRestriction}`) : hint;

  return (
    <View>
      <ValueField
        label={t('location.label')}
        value={valueText ?? choiceText}
        onPress={() => showOptions(t('location.label'), listOptions())}
      />
      {(message || suggestion) && (
        <View style={styles.footer}>
          {suggestion && (
            <Button
              variant="secondary"
              size="small"
              label={t('location.useSaved', { name: suggestion.name })}
              onPress={() => selectSaved(suggestion)}
            />
          )}
          {message && (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          )}
          {visibleRestriction && (
            <Button
              variant="secondary"
              size="small"
              label={t(`location.buttonLabels.${accessAction}`)}
              onPress={runAccessAction}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
