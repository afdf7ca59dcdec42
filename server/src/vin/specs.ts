import type { Model } from '@sikka/contract/catalogue';
import { engineL } from '@sikka/contract/fields';
import type { VinSpecs } from '@sikka/contract/vin';
import type { Choice } from '@sikka/contract/vocabulary';
import { agreed, valuesOf, type Fact } from './vpic';

const BODY_TYPES: Record<string, Choice<'bodyType'>> = {
  'Sport Utility Vehicle (SUV)/Multi-Purpose Vehicle (MPV)': 'suv',
  'Crossover Utility Vehicle (CUV)': 'suv',
  'Sedan/Saloon': 'sedan',
  Coupe: 'coupe',
  'Hatchback/Liftback/Notchback': 'hatchback',
  Pickup: 'pickup',
  'Sport Utility Truck (SUT)': 'pickup',
  'Convertible/Cabriolet': 'convertible',
  Roadster: 'convertible',
  Van: 'van',
  Minivan: 'van',
  'Cargo Van': 'van',
  Wagon: 'wagon',
};

const FUELS: Record<string, Choice<'fuel'>> = {
  Gasoline: 'petrol',
  'Flexible Fuel Vehicle (FFV)': 'petrol',
  'Ethanol (E85)': 'petrol',
  Diesel: 'diesel',
  Electric: 'electric',
};

/** vPIC has one class for SUVs and people carriers, and files some of both as wagons. */
function bodyTypeOf(facts: Fact[], model?: Model) {
  const filed = agreed(valuesOf(facts, 'body').map(name => BODY_TYPES[name]));
  return filed === 'suv' || (filed === 'wagon' && model?.bodyType !== 'sedan')
    ? (model?.bodyType ?? filed)
    : filed;
}

function fuelOf(facts: Fact[]) {
  const first = agreed(valuesOf(facts, 'fuel').map(name => FUELS[name]));
  const all = new Set([first, ...valuesOf(facts, 'secondFuel').map(name => FUELS[name])]);
  return first && all.size > 1 && all.has('electric') ? 'hybrid' : first;
}

function engineOf(facts: Fact[]) {
  const litres = [
    ...valuesOf(facts, 'litres').map(Number),
    ...valuesOf(facts, 'cc').map(cc => Number(cc) / 1000),
  ];
  return engineL.safeParse(agreed(litres.map(size => Math.round(size * 10) / 10))).data;
}

export const specsFrom = (facts: Fact[], model?: Model): VinSpecs => ({
  bodyType: bodyTypeOf(facts, model),
  fuel: fuelOf(facts),
  engineL: engineOf(facts),
});
