import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading } from '../../ui/Heading';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

export function CodeHelpSheet(): ReactElement {
  const navigation = useNavigation();
  return (
    <Sheet>
      <Heading title="No code yet?" />
      <Card isRaised>
        <Row
          glyph={Hourglass}
          title="Give it a minute"
          description="Then check your number and send a new one. Only the newest code works."
        />
        <Row
          glyph={Mail}
          title="Look in spam"
          description="It may be in junk mail, or among texts from unknown senders."
        />
        <Row
          glyph={KeyRound}
          title="Ask whoever invited you"
          description="In a private circle, your number has to be set up first."
        />
      </Card>
      <Button variant="secondary" label="Close" onPress={() => navigation.goBack()} />
    </Sheet>
  );
}
