import { test as base, expect } from '../../forum/testing/members.ts';

export { openAs } from '../../forum/testing/members.ts';
export { button, field } from '../../testing/locators.ts';
export { expect };

const PALO_ALTO = { latitude: 37.4611, longitude: -122.115 };

export const test = base.extend({
  permissions: [['camera', 'microphone', 'geolocation'], { option: true }],
  /** Reports its `position` again and again, as a GPS receiver does. */
  receiver: [
    async ({ context }, provide) => {
      const receiver = { position: PALO_ALTO };
      let reported;
      const ticker = setInterval(() => (reported = context.setGeolocation(receiver.position)), 500);
      await provide(receiver);
      clearInterval(ticker);
      await reported;
    },
    { auto: true },
  ],
  /** Fails a test in which a page, a worker or a socket asks any host but our server. */
  context: async ({ context, baseURL }, provide) => {
    const hosts = new Set();
    function note(request) {
      // A blob or data address has no host.
      const { host } = new URL(request.url());
      if (host) hosts.add(host);
    }
    context.on('request', note);
    context.on('page', (page) => page.on('websocket', note));
    await provide(context);
    hosts.delete(new URL(baseURL).host);
    expect([...hosts], 'other hosts that the app asked').toEqual([]);
  },
});

export const ERROR_SCREEN = /^(Something went wrong|Your saved data could not be opened)$/;

export const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

/** Waits until the screen in view has loaded, and fails if it is the error screen. */
export async function expectLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await expect(page.getByText(ERROR_SCREEN)).toHaveCount(0);
}
