-- Up Migration

CREATE TABLE regions (
  code text PRIMARY KEY CHECK (code ~ '^[0-9]{10}$'),
  sido text NOT NULL,
  -- Empty for 세종특별자치시, which has no districts.
  sigungu text NOT NULL,
  dong text NOT NULL,
  lat double precision,
  lng double precision,
  UNIQUE (sido, sigungu, dong)
);

CREATE TABLE academies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Education office code and registration number; NULL for a listing that a director added.
  source_id text UNIQUE,
  source_date date,
  registration_number text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'unpublished')),
  name text NOT NULL CHECK (name <> ''),
  type text NOT NULL CHECK (type IN ('academy', 'tutoring', 'studyRoom')),
  sido text NOT NULL,
  sigungu text NOT NULL,
  dong text,
  address text NOT NULL,
  phone text,
  -- Without a position of its own, an academy is located at its region's point.
  lat double precision,
  lng double precision,
  position_precision text CHECK (position_precision IN ('entrance', 'building')),
  subjects text[] NOT NULL DEFAULT '{}',
  grades text[] NOT NULL DEFAULT '{}',
  capacity integer CHECK (capacity > 0),
  introduction text,
  -- Names of the columns that a public data refresh must not overwrite.
  owner_edited_fields text[] NOT NULL DEFAULT '{}',
  course_source text CHECK (course_source IN ('owner', 'office', 'neis')),
  course_source_date date,
  review_count integer NOT NULL DEFAULT 0 CHECK (review_count >= 0),
  rating_sum integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL,
  CHECK (rating_sum BETWEEN review_count AND 5 * review_count),
  CHECK (num_nulls(lat, lng, position_precision) IN (0, 3))
);

CREATE FUNCTION sum_extras(extras jsonb) RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN (SELECT COALESCE(sum((extra -> 'amountKRW')::integer), 0) FROM jsonb_array_elements(extras) AS extra);

CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  sort_index integer NOT NULL,
  name text NOT NULL,
  subjects text[] NOT NULL DEFAULT '{}',
  grade_bands text[] NOT NULL DEFAULT '{}',
  monthly_fee_krw integer NOT NULL CHECK (monthly_fee_krw > 0),
  monthly_minutes integer CHECK (monthly_minutes > 0),
  are_minutes_estimated boolean NOT NULL DEFAULT false,
  -- Array of { label, amountKRW }.
  extras jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(extras) = 'array'),
  monthly_total_krw bigint NOT NULL GENERATED ALWAYS AS (monthly_fee_krw + sum_extras(extras)) STORED,
  is_regular boolean NOT NULL
);
CREATE INDEX ON courses (academy_id, sort_index);

CREATE TABLE instructors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  sort_index integer NOT NULL,
  name text NOT NULL,
  subject text NOT NULL
);
CREATE INDEX ON instructors (academy_id, sort_index);

CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  academy_id uuid NOT NULL REFERENCES academies ON DELETE CASCADE,
  name text NOT NULL,
  UNIQUE (academy_id, name)
);

CREATE TABLE timetable_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  -- 0 is Sunday.
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_time time NOT NULL,
  end_time time NOT NULL CHECK (end_time > start_time)
);
CREATE INDEX ON timetable_slots (class_id);
