import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { listNativeDefects } from '../support/native/defects';

test('a number that leaks from a condition is reported', () => {
  const count = 0;
  render(<View>{count && <View />}</View>);

  expect(listNativeDefects()).toEqual(['The string "0" is outside Text']);
});

test('a control inside another control is reported', () => {
  render(
    <Pressable aria-label="Card">
      <Pressable aria-label="Heart" />
    </Pressable>,
  );

  expect(listNativeDefects()).toEqual(['"Heart" is inside an accessible view']);
});
