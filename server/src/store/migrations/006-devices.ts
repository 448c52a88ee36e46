export default `
  -- A deleted device keeps its row, without token or record, until its last alerts lapse.
  CREATE TABLE devices (
    id INTEGER PRIMARY KEY,
    token_hash BLOB NOT NULL UNIQUE,
    token TEXT,
    record TEXT,
    last_alerts TEXT NOT NULL,
    seen_ms INTEGER NOT NULL
  ) STRICT;
`;
