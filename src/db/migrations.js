// Released migrations never change: a phone at `user_version` N runs those after the Nth.
// Columns are named as the JavaScript fields. Times are epoch milliseconds; money is in minor units.
const MIGRATIONS = [
  `
  CREATE TABLE runSheets (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    source TEXT NOT NULL,
    closedAt INTEGER
  );

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    serverId TEXT NOT NULL,
    runSheetId TEXT NOT NULL REFERENCES runSheets (id) ON DELETE CASCADE,
    listIndex INTEGER NOT NULL,
    awb TEXT NOT NULL,
    type TEXT NOT NULL,
    consigneeName TEXT NOT NULL,
    phone TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL,
    lng REAL,
    pieces INTEGER NOT NULL,
    weightKg REAL NOT NULL,
    paymentMode TEXT NOT NULL,
    codAmountMinor INTEGER NOT NULL,
    status TEXT NOT NULL,
    attemptCount INTEGER NOT NULL,
    isWithdrawn INTEGER NOT NULL,
    claimStatus TEXT,
    isClaimDismissed INTEGER NOT NULL DEFAULT 0,
    loadedDate TEXT
  );
  CREATE INDEX tasksByRunSheet ON tasks (runSheetId);
  CREATE INDEX tasksByAwb ON tasks (awb);

  -- No foreign keys: a task's history names other agents' sheets, and cash outlives a moved task.
  CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    taskId TEXT NOT NULL,
    runSheetId TEXT NOT NULL,
    awb TEXT NOT NULL,
    taskType TEXT NOT NULL,
    isOwn INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    receiverName TEXT,
    relation TEXT,
    codCollectedMinor INTEGER,
    reasonCode TEXT,
    remark TEXT,
    reattemptDate TEXT,
    photoCount INTEGER NOT NULL,
    accuracyM REAL,
    capturedAt INTEGER NOT NULL,
    bulkGroupId TEXT,
    syncState TEXT NOT NULL,
    reviewReasons TEXT NOT NULL,
    isReviewed INTEGER NOT NULL,
    isCashVoided INTEGER NOT NULL
  );
  CREATE INDEX attemptsByTask ON attempts (taskId);
  CREATE INDEX attemptsByRunSheet ON attempts (runSheetId);

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    path TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    draftKey TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    remoteKey TEXT,
    uploadedAt INTEGER
  );

  CREATE TABLE attemptMedia (
    attemptId TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    mediaId TEXT NOT NULL REFERENCES media (id) ON DELETE CASCADE,
    PRIMARY KEY (attemptId, mediaId)
  );
  CREATE INDEX attemptMediaByMedia ON attemptMedia (mediaId);

  CREATE TABLE queueItems (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    actionId TEXT NOT NULL,
    payload TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    retryCount INTEGER NOT NULL DEFAULT 0,
    backoffStep INTEGER NOT NULL DEFAULT 0,
    nextAttemptAt INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    lastErrorDetail TEXT,
    isRejected INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE queueItemTasks (
    itemId TEXT NOT NULL REFERENCES queueItems (id) ON DELETE CASCADE,
    taskId TEXT NOT NULL REFERENCES tasks (id),
    PRIMARY KEY (itemId, taskId)
  );
  CREATE INDEX queueItemTasksByTask ON queueItemTasks (taskId);

  CREATE TABLE signatureCopies (
    mediaId TEXT PRIMARY KEY REFERENCES queueItems (id) ON DELETE CASCADE,
    pngBase64 TEXT NOT NULL
  );

  CREATE TABLE pings (
    id TEXT PRIMARY KEY,
    payload TEXT NOT NULL,
    isRejected INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    form TEXT NOT NULL,
    taskIds TEXT NOT NULL,
    formValues TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE reasonCodes (
    code TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    appliesTo TEXT NOT NULL,
    listIndex INTEGER NOT NULL
  );

  CREATE TABLE properties (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
  `,
];

export async function applyMigrations(transaction) {
  const [{ user_version: version }] = await transaction.select('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(`Database user_version=${version} is newer than version=${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version)
      await transaction.runScript(`${migration} PRAGMA user_version = ${index + 1}`);
  }
}
