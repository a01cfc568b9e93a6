import { SESSIONS } from '../content/sessions';
import { RootStack } from './rootStack';

const linkedScreens = SESSIONS.flatMap(({ steps }) => steps)
  .flatMap(({ links = [] }) => links)
  .flatMap(link => ('screen' in link ? [link.screen] : []));

it.each([...new Set(linkedScreens)])(
  'registers %s, which a session links to',
  screenName => {
    expect(Object.keys(RootStack.config.groups.Main.screens)).toContain(
      screenName,
    );
  },
);
