import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPickups } from '../../domain/pickup/listPickups';
import type { Pickup } from '../../domain/records';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { joinDetails } from '../../utils/joinDetails';
import { AnimatedList } from '../ui/AnimatedList';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen, useListContentStyle } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StateView } from '../ui/StateView';
import { PickupCard } from './PickupCard';

export function PickupListScreen(): ReactElement {
  const t = useTranslation();
  const contentStyle = useListContentStyle();
  const { openNewForm } = useOpenForm();
  const pickups = useRecords('pickups');
  const [status, setStatus] = useState<Pickup['status']>('pending');
  const pendingCount = listPickups(pickups, 'pending').length;
  const showsEmptyAction = status === 'pending' && pendingCount === 0;

  function addPickup(): void {
    setStatus('pending');
    openNewForm({ kind: 'pickup' });
  }

  return (
    <Screen
      title={t('pickup.title')}
      action={!showsEmptyAction && <IconButton icon="add" label={t('pickup.add')} onPress={addPickup} />}
    >
      <View style={styles.filter}>
        <SegmentedControl
          label={t('pickup.status')}
          value={status}
          onChange={setStatus}
          options={[
            {
              value: 'pending',
              label: joinDetails(t('pickup.statuses.pending'), pendingCount > 0 && `${pendingCount}`),
            },
            { value: 'collected', label: t('pickup.statuses.collected') },
          ]}
        />
      </View>
      <AnimatedList
        key={status}
        data={listPickups(pickups, status)}
        contentContainerStyle={[contentStyle, styles.list]}
        renderItem={({ item }) => <PickupCard pickup={item} />}
        ListEmptyComponent={
          <StateView
            tone="pickup"
            title={t(`pickup.empty.${status}.title`)}
            body={t(`pickup.empty.${status}.body`)}
          >
            {showsEmptyAction && <Button icon="add" label={t('pickup.add')} onPress={addPickup} />}
          </StateView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  list: { gap: SPACING.md },
});
