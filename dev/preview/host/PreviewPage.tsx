import { FONT_ASSETS } from '@awake-now/mobile/src/ui/font-assets';
import { colors, fontFamilies } from '@awake-now/mobile/src/ui/theme';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { SEED_PEOPLE } from '../../seed/seed-people';
import { createControlClient } from '../../server/control-client';
import type { ServerState } from '../../server/control-protocol';
import { SERVER_URLS } from '../server-urls';
import { usePolledValue } from '../use-polled-value';
import { PhonePane } from './PhonePane';

/** The app's theme as CSS custom properties, such as `--accent`. */
const THEME_PROPERTIES = Object.fromEntries(
  Object.entries({ ...colors, ...fontFamilies }).map(([name, value]) => [`--${name}`, value]),
);

export function PreviewPage(): ReactElement {
  useFonts(FONT_ASSETS);
  const serverState = usePolledValue(SERVER_URLS.controlUrl, fetchServerState);
  const { helen, maya, alison } = SEED_PEOPLE;

  return (
    <main style={THEME_PROPERTIES}>
      <link rel="stylesheet" href="/preview.css" precedence="default" />
      <header>
        <h1>Awake Now preview</h1>
        {serverState === null ? (
          <p role="alert">The dev server has stopped. Run “npm run dev”, then reload this page.</p>
        ) : (
          <p>
            To join as someone new, choose Fresh install and sign in as {alison.savedNumber}. Both
            phones know her as {alison.name}.
          </p>
        )}
      </header>
      <div className="panes">
        <PhonePane owner={helen} platform="ios" serverState={serverState} />
        <PhonePane owner={maya} platform="android" serverState={serverState} />
      </div>
    </main>
  );
}

/** Returns null while the control API is unreachable. */
function fetchServerState(controlUrl: string): Promise<ServerState | null> {
  return createControlClient(controlUrl)
    .getState()
    .catch(() => null);
}
