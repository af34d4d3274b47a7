-- Up Migration

CREATE TABLE links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  snapshot jsonb NOT NULL,
  photo_ids uuid[] NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON links (report_id);
CREATE INDEX ON links (expires_at);

CREATE TABLE shares (
  id uuid PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  link_id uuid REFERENCES links ON DELETE SET NULL,
  lender_id uuid,
  recipient jsonb,
  status text NOT NULL
    CHECK (status IN ('queued', 'sending', 'sent', 'failed', 'cancelled')),
  error_message text,
  attempts integer NOT NULL DEFAULT 0,
  heartbeat_at timestamptz,
  sent_at timestamptz
);
CREATE INDEX ON shares (report_id);
CREATE INDEX ON shares (link_id);
CREATE INDEX ON shares (heartbeat_at) WHERE status = 'sending';
