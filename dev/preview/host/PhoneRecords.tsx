import { NOTIFICATION_TITLE } from '@awake-now/protocol';
import type { ReactElement, ReactNode } from 'react';

import type { FakePhone } from '../../fakes/fake-phone';
import type { ServerState } from '../../server/control-protocol';
import { usePolledValue } from '../use-polled-value';

interface PhoneRecordsProps {
  phone: FakePhone;
  serverState: ServerState;
}

interface PhoneSnapshot {
  pushToken: string;
  codeRequestBody: string | undefined;
  dialedNumbers: string[];
  sharedTexts: string[];
  openedUrls: string[];
}

export function PhoneRecords({ phone, serverState }: PhoneRecordsProps): ReactElement {
  const snapshot = usePolledValue(phone, readSnapshot);
  const latestCode = serverState.sentCodes.findLast(({ phoneNumber }) =>
    snapshot?.codeRequestBody?.includes(phoneNumber),
  );
  const notifications = serverState.sentPushes
    .filter(({ pushToken }) => pushToken === snapshot?.pushToken)
    .map(({ sessionId, payload }) => (
      <button
        key={sessionId}
        className="notification"
        title={JSON.stringify(payload, null, 2)}
        onClick={() => openNotification(phone, sessionId)}
      >
        {NOTIFICATION_TITLE}
      </button>
    ));

  return (
    <div className="card records">
      <RecordList title="Sign-in code" items={latestCode && [latestCode.verificationCode]} />
      <RecordList title="Pushes" items={notifications} />
      <RecordList title="Dialed" items={snapshot?.dialedNumbers} />
      <RecordList title="Shared" items={snapshot?.sharedTexts} />
      <RecordList title="Opened" items={snapshot?.openedUrls} />
    </div>
  );
}

function RecordList({ title, items = [] }: { title: string; items?: ReactNode[] }): ReactElement {
  return (
    <div>
      <h3>{title}</h3>
      <ul aria-label={title}>
        {items.map((item, index) => (
          <li key={index}>{item}</li>
        ))}
      </ul>
    </div>
  );
}

async function readSnapshot(phone: FakePhone): Promise<PhoneSnapshot> {
  const { pushChannel, network, dialer, systemUi } = phone;
  const codeRequest = network.requests.findLast(({ route }) => route === 'POST /auth/request-code');
  return {
    pushToken: await pushChannel.getPushToken(),
    codeRequestBody: codeRequest?.body,
    dialedNumbers: [...dialer.dialedNumbers],
    sharedTexts: [...systemUi.sharedTexts],
    openedUrls: [...systemUi.openedUrls],
  };
}

function openNotification(phone: FakePhone, sessionId: string): void {
  phone.appLifecycle.setInForeground(true);
  phone.pushChannel.openNotification(sessionId);
}
