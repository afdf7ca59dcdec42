import {
  applyLookup,
  applyYear,
  getFormChanges,
  selectModel,
  selectTrim,
} from '../../src/screens/sell/car/autofill';

const PATROL = { makeName: 'Nissan', modelName: 'Patrol', year: 2017, bodyType: 'suv' };
const ACCORD = { makeName: 'Honda', modelName: 'Accord', year: 2003, trimName: 'EX-V6' };
const GROOVE = { makeName: 'Chevrolet', modelName: 'Groove' };
const PLATINUM = {
  id: 'platinum',
  name: 'LE Platinum 5.6',
  generation: { id: 'y62', yearFrom: 2010, yearTo: 2024 },
  bodyType: 'suv',
  transmission: 'automatic',
  engineL: 5.6,
};
const NO_TRIM = {
  trimName: null,
  trimId: null,
  generationId: null,
  transmission: null,
  engineL: null,
};

const decode = lookup => state => applyLookup(state, lookup);
const pickModel = names => state => selectModel(state, names);
const pickTrim = trim => state => selectTrim(state, trim);
const enter = values => state => applyYear({ ...state, values: { ...state.values, ...values } });

/** The values of an empty form after `actions`. */
function fillForm(...actions) {
  let state = { values: {}, lookup: {} };
  for (const action of actions) {
    const next = action(state);
    state = { ...next, values: { ...state.values, ...getFormChanges([], state, next) } };
  }
  return state.values;
}

describe('another VIN', () => {
  test('clears what only the previous VIN gave', () => {
    expect(fillForm(decode(PATROL), decode({ makeName: 'Kia' }))).toMatchObject({
      makeName: 'Kia',
      modelName: null,
      year: null,
      bodyType: null,
    });
  });

  test('clears the previous car’s trim and its specs', () => {
    const values = fillForm(decode(PATROL), pickTrim(PLATINUM), decode(ACCORD));
    expect(values).toMatchObject({ ...NO_TRIM, ...ACCORD, bodyType: null });
  });

  test('keeps the trim if it decodes to the same model', () => {
    const values = fillForm(decode(PATROL), pickTrim(PLATINUM), decode({ ...PATROL, year: 2018 }));
    expect(values).toMatchObject({ year: 2018, trimName: 'LE Platinum 5.6', engineL: 5.6 });
  });

  test('keeps the specs that the seller entered', () => {
    const entered = { transmission: 'manual', engineL: '4.8' };
    const values = fillForm(decode(PATROL), pickTrim(PLATINUM), enter(entered), decode(ACCORD));
    expect(values).toMatchObject(entered);
  });

  test('does not put its model under the make that the seller chose', () => {
    const toyota = { makeName: 'Toyota', modelName: null };
    expect(fillForm(pickModel(toyota), decode(ACCORD))).toMatchObject({
      ...toyota,
      trimName: null,
      year: 2003,
    });
  });

  test('of another make replaces the model that the seller chose for the previous VIN', () => {
    const values = fillForm(decode({ makeName: 'Chevrolet' }), pickModel(GROOVE), decode(ACCORD));
    expect(values).toMatchObject(ACCORD);
  });

  test('that gives nothing keeps the model that the seller chose', () => {
    const values = fillForm(decode({ makeName: 'Chevrolet' }), pickModel(GROOVE), decode({}));
    expect(values).toMatchObject(GROOVE);
  });

  test('replaces a candidate of the previous VIN', () => {
    const tahoe = { makeName: 'Chevrolet', modelName: 'Tahoe' };
    const ambiguous = { makeName: 'Chevrolet', candidates: [GROOVE] };
    expect(fillForm(decode(ambiguous), pickModel(GROOVE), decode(tahoe))).toMatchObject(tahoe);
  });
});

test('a year outside the trim’s generation clears the trim and its specs', () => {
  const values = fillForm(decode(PATROL), pickTrim(PLATINUM), enter({ year: '2005' }));
  expect(values).toMatchObject({ ...NO_TRIM, bodyType: 'suv' });
});

test.each(['2019', '20'])('the year "%s" keeps the trim', year => {
  expect(fillForm(decode(PATROL), pickTrim(PLATINUM), enter({ year })).trimId).toBe('platinum');
});

test('another model does not inherit the specs of the VIN’s model', () => {
  const values = fillForm(decode(PATROL), pickModel({ makeName: 'Nissan', modelName: 'Sunny' }));
  expect(values.bodyType).toBeNull();
});
