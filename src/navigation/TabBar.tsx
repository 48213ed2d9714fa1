import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';

import {Icon, type IconName} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {translateMessage, useLanguage} from '@/i18n';

import {useStyles} from './styles';
import type {TabParamList} from './types';

export const TABS: {name: keyof TabParamList; icon: IconName}[] = [
  {name: 'Home', icon: 'home-variant'},
  {name: 'Leagues', icon: 'format-list-numbered'},
  {name: 'Tournaments', icon: 'tournament'},
  {name: 'Players', icon: 'account-group'},
  {name: 'Profile', icon: 'account-circle'},
];

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  useLanguage();
  const activeName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[styles.tabBar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon}) => {
        const tone = name === activeName ? 'link' : 'mutedText';
        const label = translateMessage(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === activeName}
            // The label's size is limited, so iOS shows it enlarged on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            {name === activeName && <View style={styles.activeMarker} />}
            <Icon name={icon} size={24} tone={tone} />
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
