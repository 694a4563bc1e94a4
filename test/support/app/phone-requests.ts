import { waitFor } from '@testing-library/react-native';

import type { FakePhone } from '../../../dev/fakes/fake-phone';

export function listRequests(phone: FakePhone, route: string) {
  return phone.network.requests.filter((request) => request.route === route);
}

/** Waits until a request to `route` whose body contains `bodyText` has succeeded, and returns it. */
export function waitForResponse(phone: FakePhone, route: string, bodyText = '') {
  return waitFor(() => {
    const successfulRequest = listRequests(phone, route)
      .filter(({ body = '' }) => body.includes(bodyText))
      .find(({ responseStatus }) => responseStatus === 200 || responseStatus === 204);
    if (!successfulRequest) {
      throw new Error(`No request to ${route} with bodyText "${bodyText}" has succeeded`);
    }
    return successfulRequest;
  });
}
