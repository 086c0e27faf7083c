import { ErrorKind } from '../../constants/enums';
import { deletePings, listWaitingPings, rejectPings } from '../../db/pings';

const MAX_BATCH_SIZE = 500;

export async function sendPings({ api, database }, signal) {
  for (;;) {
    const pings = await database.read((connection) => listWaitingPings(connection, MAX_BATCH_SIZE));
    if (pings.length === 0) return;

    try {
      const { pingIds } = await api.sendPings(pings, signal);
      await database.write((transaction) => deletePings(transaction, pingIds));
      if (pingIds.length < MAX_BATCH_SIZE) return;
    } catch (error) {
      if (error.kind !== ErrorKind.REJECTED) throw error;
      // A refused batch waits for Retry all, so that it does not hold back newer pings.
      const pingIds = pings.map(({ id }) => id);
      await database.write((transaction) => rejectPings(transaction, pingIds));
    }
  }
}
