import { App } from '@awake-now/mobile/src/App';
import { colors } from '@awake-now/mobile/src/ui/theme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SafeAreaInsets } from './frame-api';
import { SystemBars } from './SystemBars';
import { useFrameApi } from './use-frame-api';

/** One phone's screen. It stays blank until `window.launchApp` is called. */
export function PhoneFrame(): ReactElement {
  const launch = useFrameApi();
  return (
    <View style={styles.screen}>
      {launch && (
        <Fragment key={launch.launchId}>
          <style>{buildPhoneCss(launch.insets)}</style>
          <App dependencies={launch.phone} />
          <SystemBars phone={launch.phone} insets={launch.insets} />
        </Fragment>
      )}
    </View>
  );
}

/**
 * A page cannot set `env(safe-area-inset-*)`, so the first two rules override the padding of the
 * elements that use it. The others remove browser decorations that a phone does not draw.
 */
function buildPhoneCss({ top, bottom }: SafeAreaInsets): string {
  return `
    [style*='safe-area-inset-top'] { padding-top: ${top}px !important; }
    [style*='safe-area-inset-bottom'] { padding-bottom: ${bottom}px !important; }
    * { scrollbar-width: none; }
    input, textarea { outline: none; }
  `;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
