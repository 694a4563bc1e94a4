import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../platform/dependencies-context';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading } from '../../ui/Heading';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';

interface PermissionScreenProps {
  art: ReactElement;
  title: string;
  description: string;
  onRequest: () => void;
  /** Rows that explain the permission. */
  children: ReactNode;
}

/** Explains a permission before the system asks for it. */
export function PermissionScreen({
  art,
  title,
  description,
  onRequest,
  children,
}: PermissionScreenProps): ReactElement {
  // App Review guideline 5.1.1(iv) rejects "Allow" on a screen that precedes a system prompt.
  const label = useDependencies().deviceInfo.platform === 'ios' ? 'Continue' : 'Allow';
  return (
    <Screen hasHeader={false} footer={<Button label={label} onPress={onRequest} />}>
      <View style={styles.content}>
        {art}
        <Heading size="large" title={title} description={description} />
        <Card>{children}</Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0.6, justifyContent: 'center', gap: spacing.xl },
});
