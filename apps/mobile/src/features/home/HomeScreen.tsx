import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Background } from '../../ui/Background';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { useNotifications } from '../notifications/notifications-context';
import type { HomeItem } from './home-items';
import { HomeHeader } from './HomeHeader';
import { HomeListItem } from './HomeListItem';
import { useFrozenDuringTouch } from './use-frozen-during-touch';
import { useHomeItems } from './use-home-items';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<HomeItem>>(null);
  const [items, touchHandlers] = useFrozenDuringTouch(useHomeItems());
  const openedSessionId = useNotifications((state) => state.openedSessionId);
  const isCircleEmpty = items.some((item) => item.type === 'notice' && item.name === 'emptyCircle');

  // Opening a notification shows the top of Home, wherever the user left the app.
  useEffect(() => {
    if (openedSessionId !== null) {
      navigation.navigate('Home', undefined, { pop: true });
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [navigation, openedSessionId]);

  return (
    <Background hasHeader={false}>
      <View style={styles.list} {...touchHandlers}>
        <List
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          // The key resets a recycled cell, so that no state passes from one friend to another.
          renderItem={({ item }) => <HomeListItem key={item.key} item={item} />}
          ListHeaderComponent={HomeHeader}
        />
      </View>
      {isCircleEmpty && (
        <Footer>
          <Button
            glyph={UserRoundPlus}
            label="Add people"
            onPress={() => navigation.navigate('AddPeople')}
          />
        </Footer>
      )}
    </Background>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
