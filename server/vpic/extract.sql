-- Copies the rows that decode cars out of the attached vPIC database.

-- Vehicle types 2, 3, 5, 7 and 10 are cars, trucks, buses, SUVs and bare chassis.
CREATE TABLE makes (prefix TEXT, makeName TEXT, PRIMARY KEY (prefix, makeName)) WITHOUT ROWID;
INSERT OR IGNORE INTO makes
SELECT Wmi, Make.Name
FROM Wmi JOIN Wmi_Make link ON WmiId = Wmi.Id JOIN Make ON Make.Id = link.MakeId
WHERE VehicleTypeId IN (2, 3, 5, 7, 10);

-- Makers that left America, such as Peugeot, never closed their last scheme.
CREATE TABLE schemes AS
SELECT Wmi AS prefix, VinSchemaId AS id, YearFrom AS yearFrom,
  coalesce(YearTo, iif(YearFrom < 1995, 2000, 9999)) AS yearTo
FROM Wmi JOIN Wmi_VinSchema ON WmiId = Wmi.Id
WHERE Wmi IN (SELECT prefix FROM makes);
CREATE INDEX schemesByPrefix ON schemes (prefix, yearFrom, yearTo, id);

CREATE TEMP TABLE elements (id INTEGER PRIMARY KEY, field TEXT);
INSERT INTO elements VALUES
  (28, 'model'), (34, 'series'), (38, 'trim'), (5, 'body'), (11, 'cc'), (13, 'litres'),
  (24, 'fuel'), (66, 'secondFuel');

CREATE TEMP TABLE names (element INTEGER, id INTEGER, name, makeName, PRIMARY KEY (element, id));
INSERT OR IGNORE INTO names
SELECT 28, Model.Id, Model.Name, Make.Name
FROM Model JOIN Make_Model ON ModelId = Model.Id JOIN Make ON Make.Id = MakeId
UNION ALL SELECT 5, Id, Name, NULL FROM BodyStyle
UNION ALL SELECT column1, Id, Name, NULL FROM FuelType, (VALUES (24), (66));

CREATE TABLE patterns (
  schemeId INTEGER, id INTEGER, shape TEXT, field TEXT, value TEXT, makeName TEXT,
  PRIMARY KEY (schemeId, id)
) WITHOUT ROWID;
INSERT OR IGNORE INTO patterns
SELECT VinSchemaId, Pattern.Id, replace(Keys, '*', '?') || '*', field,
  trim(coalesce(name, AttributeId)), makeName
FROM Pattern
JOIN elements ON elements.id = ElementId
LEFT JOIN names ON element = ElementId AND names.id = CAST(AttributeId AS INTEGER)
WHERE VinSchemaId IN (SELECT id FROM schemes);
