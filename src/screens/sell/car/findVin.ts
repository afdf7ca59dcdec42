import { vin } from '@sikka/contract/vin';

/** The VIN in a scanned code or a pasted line, which may hold other text around it. */
export function findVin(text: string) {
  const whole = (part: string) => vin.safeParse(part).data ?? [];
  const found = [...text.split(/[^A-Za-z0-9]+/), text].flatMap(whole);
  // A label's other long numbers have no letters.
  return found.find(candidate => /[A-Z]/.test(candidate) && /\d/.test(candidate));
}
