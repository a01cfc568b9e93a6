import { Linking, Platform } from 'react-native';
import { getDeviceType, hasSystemFeature } from 'react-native-device-info';
import { phoneDialer } from './phoneDialer';

jest.mock('react-native-device-info', () => ({
  getDeviceType: jest.fn(),
  hasSystemFeature: jest.fn(),
}));

describe('phoneDialer', () => {
  it.each([true, false])(
    'follows the telephony feature on Android when it is %s',
    async hasTelephony => {
      jest.replaceProperty(Platform, 'OS', 'android');
      jest
        .mocked(hasSystemFeature)
        .mockImplementation(
          async feature =>
            feature === 'android.hardware.telephony' && hasTelephony,
        );

      expect(await phoneDialer.canCall()).toBe(hasTelephony);
    },
  );

  it.each([
    ['Handset', true, true],
    ['Handset', false, false],
    ['Tablet', true, false],
  ])(
    'on an iOS %s where canOpenURL is %s, answers %s',
    async (deviceType, canOpenUrl, expected) => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      jest.mocked(getDeviceType).mockReturnValue(deviceType);
      jest.mocked(Linking.canOpenURL).mockResolvedValue(canOpenUrl);

      expect(await phoneDialer.canCall()).toBe(expected);
    },
  );

  it('opens a tel URL for a call', async () => {
    await phoneDialer.call('000');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:000');
  });

  it('rejects when no app opens the URL', async () => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(phoneDialer.call('000')).rejects.toThrow('Unable to open URL');
  });

  it.each([
    ['ios', 'SHOUT', 'sms:85258&body=SHOUT'],
    ['android', 'SHOUT', 'sms:85258?body=SHOUT'],
    ['android', 'tea & café?', 'sms:85258?body=tea%20%26%20caf%C3%A9%3F'],
    ['ios', null, 'sms:85258'],
  ] as const)(
    'on %s, opens a text with the body %j as %s',
    async (platform, body, expectedUrl) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await phoneDialer.text('85258', body);

      expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
    },
  );
});
