import type { ReactElement } from 'react';

import type { FakePhone } from '../../fakes/fake-phone';
import { usePolledValue } from '../use-polled-value';

interface PhoneSetting {
  label: string;
  isOn: (phone: FakePhone) => boolean | Promise<boolean>;
  setOn: (phone: FakePhone, isOn: boolean) => void;
}

const PHONE_SETTINGS: PhoneSetting[] = [
  {
    label: 'Network',
    isOn: ({ network }) => network.isOnline(),
    setOn: ({ network }, isOn) => network.setOnline(isOn),
  },
  {
    label: 'In foreground',
    isOn: ({ appLifecycle }) => appLifecycle.isInForeground(),
    setOn: ({ appLifecycle }, isOn) => appLifecycle.setInForeground(isOn),
  },
  buildPermissionSetting('Contacts', 'contactsProvider'),
  buildPermissionSetting('Notifications', 'pushChannel'),
];

export function PhoneSwitches({ phone }: { phone: FakePhone }): ReactElement {
  return (
    <div className="card">
      {PHONE_SETTINGS.map((setting) => (
        <PhoneSwitch key={setting.label} phone={phone} setting={setting} />
      ))}
    </div>
  );
}

function PhoneSwitch(props: { phone: FakePhone; setting: PhoneSetting }): ReactElement {
  const { phone, setting } = props;
  const isOn = usePolledValue(phone, setting.isOn) ?? false;
  return (
    <button role="switch" aria-checked={isOn} onClick={() => setting.setOn(phone, !isOn)}>
      {setting.label}
    </button>
  );
}

function buildPermissionSetting(
  label: string,
  fakeName: 'contactsProvider' | 'pushChannel',
): PhoneSetting {
  return {
    label,
    isOn: async (phone) => (await phone[fakeName].getPermission()) === 'granted',
    setOn: (phone, isOn) => {
      // A permission changes in the system settings, while the app is in the background.
      phone.appLifecycle.setInForeground(false);
      phone[fakeName].setPermission(isOn ? 'granted' : 'denied');
      phone.appLifecycle.setInForeground(true);
    },
  };
}
