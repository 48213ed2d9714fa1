import {renderHook} from '@testing-library/react-native';

import {ServicesProvider, useServices} from '@/services';

import {createFakeServices} from '../fakes/createFakeServices';

test('useServices returns the injected services', () => {
  const services = createFakeServices();

  const {result} = renderHook(useServices, {
    wrapper: ({children}) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  });

  expect(result.current).toBe(services);
});
