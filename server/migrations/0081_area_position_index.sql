-- Up Migration

-- GiST has no operator class for text without an extension, but it has one for every range type.
CREATE TYPE area_key_range AS RANGE (subtype = text, collation = "C");

-- Lists the academies of a province, district or dong from the nearest one.
CREATE INDEX search_entries_by_area_and_position
  ON search_entries USING gist (area_key_range(dong_key, dong_key, '[]'), position)
  WHERE position IS NOT NULL;
