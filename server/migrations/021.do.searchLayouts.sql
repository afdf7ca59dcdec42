-- How each filter and sort is indexed, so that a release rebuilds only those that it changes.
CREATE TABLE search_field_layouts (
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  layout TEXT NOT NULL,
  -- Ads up to this number have yet to be indexed for the layout.
  pendingNum INTEGER NOT NULL,
  PRIMARY KEY (kind, name)
) STRICT, WITHOUT ROWID;
CREATE INDEX pending_search_fields ON search_field_layouts (kind) WHERE pendingNum > 0;

INSERT INTO search_field_layouts
SELECT market.value ->> 'kind', field.key, field.value, 0
FROM search_layouts, json_each(layout, '$[1]') AS market, json_each('["filters", "sorts"]') AS list,
  json_each(market.value -> list.value) AS field;

DROP TABLE search_layouts;
DROP TABLE search_revision;
