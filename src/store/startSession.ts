import type { Stores } from './createStores';

/** Hermes caches the UTC offset until it restarts, so after a flight every wall-clock time would be wrong. */
async function reloadForNewTimeZone({ persistence, services }: Stores): Promise<void> {
  if (await persistence.getState().flush()) await services.reloadApp();
}

/** Loads the records and follows the device, until the returned function is called. */
export function startSession(stores: Stores): () => void {
  const { services, device, persistence, location, overlay } = stores;
  void persistence.getState().load();
  void location.getState().refreshAccess();
  services.photoFiles.sweepCache();

  const stopDeviceWatch = device.getState().watch();
  const stopForegroundWatch = device.subscribe(({ isForeground, region }, previous) => {
    if (region.timeZone !== previous.region.timeZone) void reloadForNewTimeZone(stores);
    if (isForeground === previous.isForeground) return;
    if (isForeground) {
      // The user can change the permission while away.
      void location.getState().refreshAccess();
    } else {
      // The system can end a background app unannounced, so a pending deletion and every write finish now.
      overlay.getState().expireToast();
      void persistence.getState().flush();
    }
  });

  return () => {
    stopDeviceWatch();
    stopForegroundWatch();
  };
}
