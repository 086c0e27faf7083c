import { toLocationFields } from '../../api/mappers';
import { insertPings } from '../../db/pings';
import { getProperty, Property, setProperty } from '../../db/properties';
import { isPingDue } from '../../domain/pingFilter';

export function createPingRecorder({ database, device }) {
  function selectDueFixes(fixes, lastPingFix) {
    const dueFixes = [];
    for (const fix of [...fixes].sort((first, second) => first.timestamp - second.timestamp)) {
      if (isPingDue(dueFixes.at(-1) ?? lastPingFix, fix, device.clock.now())) dueFixes.push(fix);
    }
    return dueFixes;
  }

  return {
    getLastPingFix: () =>
      database.read((connection) => getProperty(connection, Property.LAST_PING_FIX)),

    /**
     * Queues a ping for each of `fixes` that is due, and resolves with their count. Location events
     * can overlap, so the last ping is read in the transaction that replaces it.
     */
    async recordFixes(fixes) {
      const battery = await device.battery.read();
      return database.write(async (transaction) => {
        const dueFixes = selectDueFixes(
          fixes,
          await getProperty(transaction, Property.LAST_PING_FIX),
        );
        if (dueFixes.length === 0) return 0;

        const pings = dueFixes.map((fix) => ({
          id: device.ids.create(),
          ...toLocationFields(fix),
          ...battery,
          at: new Date(fix.timestamp).toISOString(),
        }));
        await insertPings(transaction, pings);
        await setProperty(transaction, Property.LAST_PING_FIX, dueFixes.at(-1));
        return pings.length;
      });
    },
  };
}
