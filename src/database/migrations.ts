/** 30 days. Stored rows depend on it, so it never changes. */
export const INTAKE_PERIOD_MS = 2_592_000_000;

const ADD_NEW_INTAKE = `INSERT INTO intake_total
  SELECT new.medication_id, new.taken_at / ${INTAKE_PERIOD_MS}, new.quantity WHERE new.taken_at IS NOT NULL
  ON CONFLICT DO UPDATE SET quantity = quantity + excluded.quantity`;
const SUBTRACT_OLD_INTAKE = `UPDATE intake_total SET quantity = quantity - old.quantity
  WHERE medication_id = old.medication_id AND period_index = old.taken_at / ${INTAKE_PERIOD_MS}`;

/** Each entry holds the statements of one schema version. Append only: a released entry never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE person (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      color TEXT NOT NULL,
      birth_year INTEGER,
      allergies TEXT NOT NULL,
      are_reminders_on INTEGER NOT NULL,
      created_at INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE medication (
      id TEXT PRIMARY KEY,
      person_id TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
      name TEXT NOT NULL,
      catalog_id TEXT,
      strength TEXT NOT NULL,
      form TEXT NOT NULL,
      route TEXT NOT NULL,
      appearance TEXT NOT NULL,
      directions TEXT NOT NULL,
      purpose TEXT NOT NULL,
      prescriber TEXT NOT NULL,
      notes TEXT NOT NULL,
      start_date TEXT NOT NULL,
      schedule TEXT NOT NULL,
      as_needed TEXT,
      pause TEXT,
      marked_past_on TEXT,
      dispensed_quantity REAL,
      rx_number TEXT NOT NULL,
      pharmacy_phone TEXT NOT NULL,
      supply_notice_day_count INTEGER NOT NULL,
      are_reminders_on INTEGER NOT NULL,
      is_from_scan INTEGER NOT NULL,
      is_verified INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX medication_by_person ON medication (person_id)',

    `CREATE TABLE schedule_slot (
      slot_id TEXT NOT NULL,
      medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
      person_id TEXT NOT NULL,
      valid_from TEXT NOT NULL,
      valid_until TEXT CHECK (valid_until >= valid_from),
      time TEXT NOT NULL,
      recurrence TEXT NOT NULL,
      course TEXT,
      name TEXT NOT NULL,
      strength TEXT NOT NULL,
      quantity REAL NOT NULL CHECK (quantity > 0),
      unit TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX schedule_slot_by_medication ON schedule_slot (medication_id)',
    "CREATE INDEX schedule_slot_by_end ON schedule_slot (coalesce(valid_until, '9999-12-31'))",

    `CREATE TABLE dose_record (
      id TEXT PRIMARY KEY,
      slot_id TEXT,
      medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
      person_id TEXT NOT NULL,
      scheduled_date TEXT NOT NULL,
      scheduled_time TEXT NOT NULL,
      scheduled_at INTEGER NOT NULL,
      name TEXT NOT NULL,
      strength TEXT NOT NULL,
      quantity REAL NOT NULL CHECK (quantity > 0),
      unit TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('pending', 'taken', 'late', 'missed', 'skipped')),
      taken_at INTEGER CHECK ((taken_at IS NOT NULL) = (status IN ('taken', 'late'))),
      utc_offset_minutes INTEGER NOT NULL,
      note TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      UNIQUE (scheduled_date, slot_id)
    ) STRICT`,
    'CREATE INDEX dose_record_by_medication ON dose_record (medication_id, scheduled_date, scheduled_time)',
    'CREATE INDEX dose_record_by_intake ON dose_record (medication_id, taken_at, quantity) WHERE taken_at IS NOT NULL',

    `CREATE TABLE supply_event (
      id TEXT PRIMARY KEY,
      medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('count', 'refill')),
      quantity REAL NOT NULL CHECK (quantity >= 0),
      occurred_at INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX supply_event_by_medication ON supply_event (medication_id, kind)',

    `CREATE TABLE photo (
      id TEXT PRIMARY KEY,
      medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
      file_path TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL CHECK (kind IN ('bottle', 'pill')),
      created_at INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX photo_by_medication ON photo (medication_id)',

    `CREATE TABLE snooze (
      dose_id TEXT PRIMARY KEY,
      medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
      scheduled_date TEXT NOT NULL,
      remind_at INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE supply_notice (
      medication_id TEXT PRIMARY KEY REFERENCES medication (id) ON DELETE CASCADE,
      remind_at INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE notification_response (
      id TEXT PRIMARY KEY,
      received_at INTEGER NOT NULL,
      deferred_response TEXT
    ) STRICT`,

    `CREATE TABLE setting (
      key TEXT PRIMARY KEY,
      value TEXT NOT NULL
    ) STRICT`,

    // The quantity taken in each period since the epoch. Like an index, it follows `dose_record` by itself.
    `CREATE TABLE intake_total (
      medication_id TEXT NOT NULL REFERENCES medication (id) ON DELETE CASCADE,
      period_index INTEGER NOT NULL,
      quantity REAL NOT NULL,
      PRIMARY KEY (medication_id, period_index)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER dose_record_inserted AFTER INSERT ON dose_record BEGIN ${ADD_NEW_INTAKE}; END`,
    `CREATE TRIGGER dose_record_deleted AFTER DELETE ON dose_record BEGIN ${SUBTRACT_OLD_INTAKE}; END`,
    `CREATE TRIGGER dose_record_updated AFTER UPDATE ON dose_record BEGIN ${SUBTRACT_OLD_INTAKE}; ${ADD_NEW_INTAKE}; END`,
  ],
];
