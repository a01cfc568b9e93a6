import { fireEvent, screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import type { FakeDialer } from '../../dev/standIns/fakeDialer';
import { createTestServices, type TestServices } from '../createTestServices';
import { advanceTime, launchApp, press, renderApp } from '../renderApp';

async function openHelplines(
  regionCode: string,
  ability: FakeDialer['ability'] = 'available',
): Promise<TestServices> {
  const services = createTestServices(createState(), {
    locale: { regionCode },
  });
  services.dialer.ability = ability;
  await launchApp(services);
  await press('Help');
  return services;
}

/** Presses each button whose name matches `pattern`, and returns the helpline that each one names. */
async function pressEachNumber(pattern: RegExp): Promise<string[]> {
  const buttons = screen.getAllByRole('button', { name: pattern });
  buttons.forEach(button => fireEvent.press(button));
  await advanceTime(0);
  return buttons.map(button =>
    button.props.accessibilityLabel.replace(/^.*?, /, ''),
  );
}

const EXPECTED_CALLS = {
  US: [
    ['emergency services', '911'],
    ['988 Suicide & Crisis Lifeline', '988'],
    ['National Domestic Violence Hotline', '18007997233'],
    ['love is respect', '18663319474'],
    ['The Trevor Project', '18664887386'],
    ['StrongHearts Native Helpline', '18447628483'],
  ],
  GB: [
    ['emergency services', '999'],
    ['Samaritans', '116123'],
    ['National Domestic Abuse Helpline', '08082000247'],
    ["Scotland's Domestic Abuse and Forced Marriage Helpline", '08000271234'],
    ['Live Fear Free Helpline', '08088010800'],
    ['Domestic and Sexual Abuse Helpline', '08088021414'],
    ["Respect Men's Advice Line", '08088010327'],
    ['Galop', '08009995428'],
    ['Childline', '08001111'],
  ],
  CA: [
    ['emergency services', '911'],
    ['9-8-8: Suicide Crisis Helpline', '988'],
    ['Kids Help Phone', '18006686868'],
    ['Hope for Wellness Helpline', '18552423310'],
    ["Assaulted Women's Helpline", '18668630511'],
    ['SOS violence conjugale', '18003639010'],
    ['VictimLinkBC', '18005630808'],
  ],
  AU: [
    ['emergency services', '000'],
    ['Lifeline', '131114'],
    ['1800RESPECT', '1800737732'],
    ['Rainbow Sexual, Domestic and Family Violence Helpline', '1800497212'],
    ['Kids Helpline', '1800551800'],
    ['13YARN', '139276'],
  ],
};

const EXPECTED_TEXTS = {
  US: [
    ['988 Suicide & Crisis Lifeline', '988', null],
    ['Crisis Text Line', '741741', 'HOME'],
    ['National Domestic Violence Hotline', '88788', 'START'],
    ['love is respect', '22522', 'LOVEIS'],
    ['The Trevor Project', '678678', 'START'],
    ['StrongHearts Native Helpline', '18447628483', null],
  ],
  GB: [
    ['Shout', '85258', 'SHOUT'],
    ['Live Fear Free Helpline', '07860077333', null],
  ],
  CA: [
    ['9-8-8: Suicide Crisis Helpline', '988', null],
    ['Kids Help Phone', '686868', 'CONNECT'],
  ],
  AU: [
    ['Lifeline', '0477131114', null],
    ['1800RESPECT', '0458737732', null],
  ],
};

describe('helplines', () => {
  it('opens the dialer for a UK helpline that is reached from an urge', async () => {
    const services = await renderApp(createState());
    await press('I want to reach out');
    await press('Help');
    await press('UK', 'radio');

    await press('Call 116 123, Samaritans');

    expect(services.dialer.calledNumbers).toEqual(['116123']);
  });

  it.each(Object.entries(EXPECTED_CALLS))(
    'dials every number of the region %s, the emergency number first',
    async (regionCode, expectedCalls) => {
      const { dialer } = await openHelplines(regionCode);

      const names = await pressEachNumber(/^Call /);

      expect(
        dialer.calledNumbers.map((phoneNumber, index) => [
          names[index],
          phoneNumber,
        ]),
      ).toEqual(expectedCalls);
    },
  );

  it.each(Object.entries(EXPECTED_TEXTS))(
    'texts every number of the region %s with its keyword',
    async (regionCode, expectedTexts) => {
      const { dialer } = await openHelplines(regionCode);

      const names = await pressEachNumber(/^Text /);

      expect(
        dialer.sentTexts.map(({ phoneNumber, body }, index) => [
          names[index],
          phoneNumber,
          body,
        ]),
      ).toEqual(expectedTexts);
    },
  );

  it('opens a directory in any other region', async () => {
    const { urlOpener } = await openHelplines('DE');

    await press('findahelpline.com', 'link');

    expect(urlOpener.openedUrls).toEqual(['https://findahelpline.com/']);
  });

  it('names the address of a directory when no browser opens', async () => {
    const { urlOpener } = await openHelplines('DE');
    jest
      .spyOn(urlOpener, 'openUrl')
      .mockRejectedValue(new Error('No app opens the URL'));

    await press('findahelpline.com', 'link');

    expect(screen.getByText(/Visit findahelpline.com/)).toBeOnTheScreen();
  });

  it('copies a number', async () => {
    const { clipboard } = await openHelplines('GB');

    await press('Copy the number: Call 116 123');

    expect(clipboard.copiedTexts).toEqual(['116 123']);
  });

  it('shows numbers in place of call buttons on a device that cannot call', async () => {
    await openHelplines('GB', 'unavailable');

    expect(screen.queryAllByRole('button', { name: /^Call / })).toEqual([]);
    expect(screen.getByText('116 123')).toBeOnTheScreen();
  });

  it('offers the emergency number to copy when the dialer fails', async () => {
    const { clipboard } = await openHelplines('AU', 'failing');
    await press(/^Call 000/);

    await press('Copy the number: Call 000');

    expect(clipboard.copiedTexts).toEqual(['000']);
  });

  it('shows the number when the messaging app fails', async () => {
    await openHelplines('GB', 'failing');

    await press(/^Text SHOUT/);

    expect(screen.getByText('85258')).toBeOnTheScreen();
  });

  it('keeps the call buttons when the check of the device fails', async () => {
    const services = await renderApp(createState());
    jest
      .spyOn(services.dialer, 'canCall')
      .mockRejectedValue(new Error('canOpenURL failed'));

    await press('Help');

    expect(screen.getByRole('button', { name: /^Call 911/ })).toBeOnTheScreen();
  });

  it('links to the safety plan after onboarding', async () => {
    await openHelplines('US');

    await press(/^Safety plan/);

    expect(
      screen.getByRole('heading', { name: 'Safety plan' }),
    ).toBeOnTheScreen();
  });

  it('opens before onboarding, without the safety plan link', async () => {
    await renderApp();

    await press('See helplines');

    expect(screen.getByRole('button', { name: /^Call 911/ })).toBeOnTheScreen();
    expect(screen.queryByText('Safety plan')).toBeNull();
  });
});
