import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';

import { useApi } from '../../api/api-context';
import { BottomGroup } from '../../ui/BottomGroup';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorMessage } from '../../ui/Message';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useNoteDraft } from './note-draft';
import { useProblemReport } from './use-problem-report';

export function ReportPreviewScreen(): ReactElement {
  const api = useApi();
  const navigation = useNavigation();
  const { note, setNote } = useNoteDraft();
  const report = useProblemReport(note);
  const sendMutation = useMutation({
    mutationFn: () => api.sendProblemReport(report),
    onSuccess: () => setNote(''),
  });

  if (sendMutation.isSuccess) {
    return <ReportSent />;
  }
  return (
    <Screen>
      <Text color="textMuted">
        This is everything we’ll receive. No contacts or private data are added.
      </Text>
      <Section title="Your note">
        <Card>
          <Row title={report.note || 'No note'} />
        </Card>
      </Section>
      <Section title="App details">
        <Card>
          <Row title="App version" value={report.appVersion} />
          <Row title="System" value={report.osVersion} />
          <Row title="Phone" value={report.deviceModel} />
          <Row title="Recent errors" value={report.errorCodes.join(', ') || 'None'} />
        </Card>
      </Section>
      <BottomGroup>
        <ErrorMessage error={sendMutation.error} />
        <Button
          label="Send report"
          busyLabel="Sending"
          isBusy={sendMutation.isPending}
          onPress={sendMutation.mutate}
        />
        <Button
          variant="plain"
          size="small"
          label="Edit note"
          isDisabled={sendMutation.isPending}
          onPress={() => navigation.goBack()}
        />
      </BottomGroup>
    </Screen>
  );
}

function ReportSent(): ReactElement {
  const navigation = useNavigation();
  const returnToSettings = (): void => navigation.navigate('Settings', undefined, { pop: true });
  return (
    <Screen footer={<Button label="Done" onPress={returnToSettings} />}>
      <EmptyState glyph={MailCheck} title="Report sent" description="Thank you for telling us." />
    </Screen>
  );
}
