import { maskPhone, maskResidentId } from './masks';

it.each([
  ['+86 138 0013 8000', '138 0013 8000'],
  ['１３８００１３８０００', '138 0013 8000'],
  ['13800', '138 00'],
  ['138 0013 80001', '138 0013 80001'],
  ['+44 7400 123456', '+44 7400 123456'],
  ['0571 8888 6666', '0571 8888 6666'],
])('masks the phone number %j as %j, dropping no digit of it', (text, expected) => {
  expect(maskPhone(text)).toBe(expected);
});

it.each([
  ['11010519491231002x', '110105 19491231 002X'],
  ['1101051', '110105 1'],
  ['1101051949123100211', '1101051949123100211'],
])('masks the resident ID %j as %j, dropping no character of it', (text, expected) => {
  expect(maskResidentId(text)).toBe(expected);
});
