-- A plate's segment is its type, emirate and digit count. Patterns are adjusted for within it.
UPDATE asking_prices SET segmentKey = (
  SELECT 'plate/' || plateType || '/' || emirate || '/' || length(number) FROM ads WHERE num = adNum
) WHERE segmentKey GLOB 'plate/*';
