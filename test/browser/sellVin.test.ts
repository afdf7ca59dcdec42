import { publishCar } from '../support/ads';
import { browserForFile } from '../support/browser';
import { ACCORD, onlyAd } from '../support/selling';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { open } = await browserForFile(server);

const newAd = () => open('/sell/car', { user: server.member() });

/** Runs in the page: a camera that sees a code with this text, or is refused without one. */
function pointCameraAt(rawValue) {
  const { document, navigator } = globalThis;
  globalThis.BarcodeDetector = class {
    detect = async () => [{ rawValue }];
  };
  navigator.mediaDevices.getUserMedia = async () => {
    if (!rawValue) throw new DOMException('Refused', 'NotAllowedError');
    const canvas = document.createElement('canvas');
    const pen = canvas.getContext('2d');
    setInterval(() => pen.fillRect(0, 0, 9, 9), 50);
    return canvas.captureStream();
  };
}

test('a 16-character VIN shows an inline error and disables Continue', async () => {
  const app = await newAd();
  await app.field('VIN').fill(ACCORD.slice(0, 16));
  await app.sees('A VIN has 17 characters. Add 1 more.');
  await app.sees('16 / 17');
  expect(await app.control('Continue').isDisabled()).toBe(true);
  await app.push('Scan the barcode');
  await app.sees('No camera can scan here. Type the VIN instead.');
});

test('a VIN on another seller’s ad warns, and does not block', async () => {
  const { vin } = await publishCar(server.member());
  const app = await newAd();
  await app.field('VIN').fill(vin);
  await app.getByText('This VIN is on another seller’s active ad').waitFor();
  expect(await app.control('Continue').isEnabled()).toBe(true);
});

test('a VIN on the seller’s own ad opens that ad, and leaves no draft', async () => {
  const user = server.member();
  const { id, vin } = await publishCar(user);
  const app = await open('/sell/car', { user });
  await app.field('VIN').fill(vin);
  // The autosaved draft's id joins the route.
  await app.waitForURL(/sell\/car\/./);
  await app.push('Open that ad');
  await app.waitForURL(`/ad/${id}`);
  await onlyAd(server, user, { id });
});

test('the scanner passes over other codes, and takes the VIN out of a label', async () => {
  const app = await newAd();
  await app.evaluate(pointCameraAt, 'P215/60R16');
  await app.push('Scan the barcode');
  await app.getByText('That code holds no VIN').waitFor();
  await app.evaluate(pointCameraAt, `I${ACCORD},0303,NH578`);
  await app.sees('2003 Honda Accord');
  await app.expectValue('VIN', ACCORD);
});

test('a refused camera falls back to typing', async () => {
  const app = await newAd();
  await app.evaluate(pointCameraAt);
  await app.push('Scan the barcode');
  await app.getByText('Camera access is off. Type the VIN').waitFor();
  await app.field('VIN').fill(ACCORD);
  expect(await app.control('Continue').isEnabled()).toBe(true);
});
