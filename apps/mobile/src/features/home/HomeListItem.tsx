import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment, getCardPosition } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme';
import { AwakeMemberCard } from './AwakeMemberCard';
import type { HomeItem } from './home-items';
import { HomeNotice } from './HomeNotice';
import { JoinedInviteeNotice } from './JoinedInviteeNotice';
import { MemberRow } from './MemberRow';

export function HomeListItem({ item }: { item: HomeItem }): ReactElement {
  switch (item.type) {
    case 'notice':
      return <HomeNotice name={item.name} />;
    case 'title':
      return (
        <View style={styles.title}>
          <Section title={item.title} titleColor={item.isHighlighted ? 'accent' : 'textMuted'} />
        </View>
      );
    case 'joinedInvitee':
      return <JoinedInviteeNotice contact={item.contact} />;
    case 'awakeMember':
      return <AwakeMemberCard member={item.member} isFromNotification={item.isFromNotification} />;
    case 'member': {
      const position = getCardPosition(item.index, item.rowCount);
      return (
        <View style={position.isLast && styles.lastRow}>
          <CardSegment position={position}>
            <MemberRow member={item.member} />
          </CardSegment>
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
  lastRow: { paddingBottom: spacing.md },
});
