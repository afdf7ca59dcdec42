import {
  fixture,
  getDialogLabels,
  openApp,
  pressControl,
  setUpNativeTests,
  waitForText,
} from '../support/native/app';
import { listNativeDefects } from '../support/native/defects';

setUpNativeTests();

test.each([
  ['Make an offer', 'Send offer'],
  ['Propose a viewing', 'Propose this time'],
  ['Saved replies', 'When would you like to meet?'],
])('the "%s" sheet renders', async (title, text) => {
  await openApp(`chat/${fixture.chat.id}`, { user: 'seller' });
  await pressControl(title);
  await waitForText(text);

  expect(getDialogLabels()).toEqual([title]);
  expect(listNativeDefects()).toEqual([]);
});
