import {SHADES} from '@recado/lib/ports';
import {display} from '@recado/native/display';
import {NativeDisplay} from '@recado/native/specs/NativeDisplay';

jest.mock('@recado/native/specs/NativeDisplay', () => ({
  NativeDisplay: {systemColor: jest.fn(), setLightSystemBars: jest.fn()},
}));

test('reads every shade of the three palettes', () => {
  NativeDisplay.systemColor.mockImplementation(name => name);

  const {accent, neutral, neutralVariant} = display.systemColors();

  expect(Object.keys(accent).map(Number)).toEqual(SHADES);
  expect([accent[600], neutral[10], neutralVariant[1000]]).toEqual([
    'system_accent1_600',
    'system_neutral1_10',
    'system_neutral2_1000',
  ]);
});

test('has no system colours before Android 12', () => {
  NativeDisplay.systemColor.mockReturnValue(null);

  expect(display.systemColors()).toBeNull();
});

test('the system bars are light over a light page only', () => {
  display.styleSystemBars('light');
  display.styleSystemBars('dark');

  expect(NativeDisplay.setLightSystemBars.mock.calls).toEqual([
    [true],
    [false],
  ]);
});
