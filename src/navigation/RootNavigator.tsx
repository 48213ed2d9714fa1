import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import {useSessionStatus} from '@/data/session/hooks';
import {SignInScene} from '@/scenes/signIn';

import {PushHandler} from './PushHandler';
import {renderSceneLayout} from './SceneLayout';
import {STACK_SCENES} from './scenes';
import {TabNavigator} from './TabNavigator';
import type {SceneParamList, StackParamList} from './types';
import {useNavigationTheme} from './useNavigationTheme';
import {useSessionLinking} from './useSessionLinking';

const Stack = createNativeStackNavigator<StackParamList>();

const stackScenes = Object.entries(STACK_SCENES) as [
  keyof SceneParamList,
  ComponentType,
][];

const DOCUMENT_TITLE = {formatter: () => 'Cueline'};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, any rightward drag would go back, also on the rating chart and the bracket.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const isSignedIn = useSessionStatus() === 'signedIn';
  const navigation = useNavigationContainerRef<StackParamList>();
  const linking = useSessionLinking(isSignedIn, navigation);
  const theme = useNavigationTheme();
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenLayout={renderSceneLayout}>
              {stackScenes.map(([name, scene]) => (
                <Stack.Screen key={name} name={name} component={scene} />
              ))}
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen
            name="SignIn"
            component={SignInScene}
            layout={renderSceneLayout}
          />
        )}
      </Stack.Navigator>
      {isSignedIn && <PushHandler />}
    </NavigationContainer>
  );
}
