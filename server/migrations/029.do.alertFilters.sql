-- Cars that became active and have had no price rating since. Alerts that ask for a rating are
-- matched when it arrives.
CREATE TABLE ads_awaiting_rating (
  adNum INTEGER PRIMARY KEY REFERENCES ads ON DELETE CASCADE,
  activeAt INTEGER NOT NULL
) STRICT;

-- A model used to narrow every chosen make, and now narrows only its own. So that a stored alert
-- keeps its meaning, it loses each make that has none of its models.

-- Names are compared without case, spaces or hyphens. A | surrounds each spelling.
CREATE TEMP TABLE model_spellings AS
SELECT
  replace(replace(lower(format('|%s|%s|%s|', makes.name, makes.nameAr, makes.aliases)), ' ', ''), '-', '') AS make,
  replace(replace(lower(format('|%s|%s|%s|', models.name, models.nameAr, models.aliases)), ' ', ''), '-', '') AS model
FROM makes JOIN models ON models.makeName = makes.name;

CREATE TEMP TABLE alert_pairs AS
SELECT num, chosenMake.key AS position, chosenMake.value AS name, chosenModel.value AS modelName,
  EXISTS (
    SELECT 1 FROM model_spellings
    WHERE instr(make, replace(replace(lower('|' || chosenMake.value || '|'), ' ', ''), '-', ''))
      AND instr(model, replace(replace(lower('|' || chosenModel.value || '|'), ' ', ''), '-', ''))
  ) AS isListed
FROM alerts, json_each(filters, '$.makes') AS chosenMake, json_each(filters, '$.models') AS chosenModel
WHERE json_array_length(filters, '$.makes') > 1;

-- A model that is listed under no chosen make still narrows them all, so its alert needs no change.
CREATE TEMP TABLE alert_makes AS
SELECT num, position, name, max(isListed) AS hasModel FROM alert_pairs
WHERE num NOT IN (SELECT num FROM alert_pairs GROUP BY num, modelName HAVING NOT max(isListed))
GROUP BY num, position;

CREATE TEMP TABLE narrowed_alerts AS
SELECT num,
  json_group_array(name ORDER BY position) FILTER (WHERE hasModel) AS makes,
  replace(
    searchKey,
    (SELECT value FROM json_each(searchKey, '$[1]') WHERE value ->> 0 = 'makes'),
    '["makes",' || substr(json_group_array(DISTINCT lower(name) ORDER BY lower(name)) FILTER (WHERE hasModel), 2)
  ) AS searchKey
FROM alert_makes JOIN alerts USING (num)
GROUP BY num HAVING NOT min(hasModel);

-- An alert that now equals another of its user's keeps its id as the key, which must be unique.
UPDATE alerts SET filters = json_set(filters, '$.makes', json(narrowed.makes)), searchKey = id
FROM narrowed_alerts AS narrowed WHERE narrowed.num = alerts.num;
UPDATE OR IGNORE alerts SET searchKey = narrowed.searchKey
FROM narrowed_alerts AS narrowed WHERE narrowed.num = alerts.num;

DROP TABLE model_spellings;
DROP TABLE alert_pairs;
DROP TABLE alert_makes;
DROP TABLE narrowed_alerts;
