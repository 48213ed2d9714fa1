import {
  createNavigationContainerRef,
  getStateFromPath,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {AppStatusProvider} from '@/components/AppStatus';
import {invalidateAllTags} from '@/data/api/tags';
import {RealtimeContext} from '@/data/realtime/hooks';
import type {RealtimeClient} from '@/data/realtime/realtimeClient';
import {linking} from '@/navigation/linking';
import {PushHandler} from '@/navigation/PushHandler';
import {InboxScene} from '@/scenes/inbox';
import {InviteDetailScene} from '@/scenes/inviteDetail';
import {InviteFormScene} from '@/scenes/inviteForm';
import {PlayerProfileScene} from '@/scenes/playerProfile';
import {PlayersScene} from '@/scenes/players';
import {RankingsScene} from '@/scenes/rankings';
import {ServicesProvider} from '@/services';

import {advanceTime, TestPhone} from '../data/TestPhone';
import {createAccount, createRefusal} from '../fakes/FakeApiServer';
import {createHome} from './fixtures';

const Stack = createNativeStackNavigator();
const SETTLE_DELAY_MS = 400;

function EmptyScene() {
  return null;
}

/** The social scenes and the push handler on a `TestPhone`, signed in as `mira` of Leeds. */
export class SocialApp {
  private readonly navigation = createNavigationContainerRef();
  private readonly socketHandlers = new Map<
    string,
    (payload: object) => void
  >();
  readonly phone: TestPhone;

  private constructor(phone: TestPhone) {
    this.phone = phone;
  }

  static async create() {
    const app = new SocialApp(await TestPhone.create());
    app.serve('GET /me', {
      ...createAccount('mira'),
      city: {name: 'Leeds', region: 'West Yorkshire'},
    });
    app.serve('GET /home', createHome());
    app.serve('GET /me/notification-settings', {
      invites: true,
      tournaments: true,
    });
    app.refuseRoute('GET /matches/stakes');
    return app;
  }

  get services() {
    return this.phone.services;
  }

  get route() {
    return this.navigation.getCurrentRoute();
  }

  serve(route: string, body: unknown) {
    this.phone.server.handlers[route] = () => [200, body];
  }

  serveList(route: string, items: object[]) {
    this.serve(route, {items, nextCursor: null});
  }

  refuseRoute(route: string) {
    this.phone.server.handlers[route] = () => createRefusal(409, 'conflict');
  }

  listRequests(route: string) {
    return this.phone.server.listRequests(route);
  }

  /** Runs `action`, then the requests, debounces and animations that follow it. */
  async runAction(action: () => unknown) {
    await act(async () => {
      action();
    });
    await act(() => advanceTime(SETTLE_DELAY_MS));
    await act(() => advanceTime(SETTLE_DELAY_MS));
  }

  refetchQueries() {
    return this.runAction(() => this.phone.dispatch(invalidateAllTags()));
  }

  receiveEvent(event: string, payload: object) {
    return this.runAction(() => this.socketHandlers.get(event)(payload));
  }

  pressControl(name: string | RegExp, role = 'button') {
    return this.runAction(() =>
      fireEvent.press(screen.getByRole(role, {name})),
    );
  }

  async open(path: string, {isReadOnly = false} = {}) {
    await this.refetchQueries();
    const realtimeClient = {
      addListener: (event, handler) => {
        this.socketHandlers.set(event, handler);
        return () => this.socketHandlers.delete(event);
      },
    } as unknown as RealtimeClient;
    render(
      <ServicesProvider services={this.services}>
        <Provider store={this.phone.store}>
          <RealtimeContext value={realtimeClient}>
            <AppStatusProvider value={{isOffline: false, isReadOnly}}>
              <NavigationContainer
                ref={this.navigation}
                linking={{...linking, getInitialURL: () => null}}
                initialState={getStateFromPath(path, linking.config)}>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  <Stack.Screen
                    name="Tabs"
                    component={path === '/players' ? PlayersScene : EmptyScene}
                  />
                  <Stack.Screen name="Inbox" component={InboxScene} />
                  <Stack.Screen
                    name="InviteDetail"
                    component={InviteDetailScene}
                  />
                  <Stack.Screen name="InviteForm" component={InviteFormScene} />
                  <Stack.Screen
                    name="PlayerProfile"
                    component={PlayerProfileScene}
                  />
                  <Stack.Screen name="Rankings" component={RankingsScene} />
                  <Stack.Screen name="MatchDetail" component={EmptyScene} />
                  <Stack.Screen name="RecordMatch" component={EmptyScene} />
                </Stack.Navigator>
                <PushHandler />
              </NavigationContainer>
            </AppStatusProvider>
          </RealtimeContext>
        </Provider>
      </ServicesProvider>,
    );
    await this.runAction(() => {});
  }
}
