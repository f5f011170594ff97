CREATE TABLE reports (
  id uuid PRIMARY KEY,
  install_id uuid NOT NULL,
  query text NOT NULL,
  sense_id text NOT NULL,
  -- normalized, so that reports of one suggestion form one group
  suggestion text NOT NULL,
  reason text NOT NULL,
  comment text NOT NULL,
  -- by the device's clock; the daily limit uses received_at
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  -- A report is open while both of these are null.
  dismissed_at timestamptz,
  correction_id integer REFERENCES corrections
);

CREATE INDEX reports_install_id_received_at_idx ON reports (install_id, received_at);

CREATE INDEX reports_open_idx ON reports (suggestion, sense_id)
  WHERE dismissed_at IS NULL AND correction_id IS NULL;
