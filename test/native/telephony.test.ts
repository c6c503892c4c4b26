import {NativeTelephony} from '@recado/native/specs/NativeTelephony';
import {roaming, sms} from '@recado/native/telephony';

jest.mock('@recado/native/specs/NativeTelephony', () => ({
  NativeTelephony: {send: jest.fn(), isRoaming: jest.fn()},
}));

test('a text is sent when every part went', async () => {
  NativeTelephony.send.mockResolvedValue([-1, -1]);

  expect(await sms.send('5550100', 'Olá')).toEqual({status: 'sent'});
  expect(NativeTelephony.send).toHaveBeenLastCalledWith('5550100', 'Olá');
});

test.each([
  [null, 'no permission'],
  [[2, 2], 'airplane mode'],
  [[4, 1], 'no signal'],
  [[9], 'no signal'],
  [[100], 'no signal'],
  [[116], 'no signal'],
  [[135], 'no signal'],
  [[0], 'carrier refusal'],
  [[1], 'carrier refusal'],
  [[8], 'carrier refusal'],
  [[-1, 4], 'partial'],
  [[2, -1], 'partial'],
])('the result %j fails as "%s"', async (codes, reason) => {
  NativeTelephony.send.mockResolvedValue(codes);

  expect(await sms.send('5550100', 'Hi')).toEqual({status: 'failed', reason});
});

test('an unknown outcome is not passed off as a refusal, which would be resent', async () => {
  NativeTelephony.send.mockRejectedValue(new Error('phone process died'));

  await expect(sms.send('5550100', 'Hi')).rejects.toThrow('phone process died');
});

test.each([
  [true, 'roaming'],
  [false, 'home'],
  [null, 'unknown'],
])('a roaming flag of %j is "%s"', (flag, state) => {
  NativeTelephony.isRoaming.mockReturnValue(flag);

  expect(roaming.state()).toBe(state);
});
