import { addDays, getCalendarDate } from '@corporate-card/core/periods';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { waitUntilAnnounced } from '../../test/announcements';
import {
  createCompanyWithCard,
  findCardFace,
  renderCardDetail,
  renderConnectedHome,
} from '../../test/card-steps';
import { enterText, openTab, pressButton, renderApp } from '../../test/render-app';
import { server } from '../../test/test-server';
import { showToast } from './toast-store';

const LIST_ITEM_HEIGHT = 64;

const isAnimated = (element) => element.props.jestAnimatedStyle !== undefined;

function listAnimatedStyles(container) {
  return container.queryAll(isAnimated).map(getAnimatedStyle);
}

function getAnimatedParentStyle({ parent }) {
  return isAnimated(parent) ? getAnimatedStyle(parent) : getAnimatedParentStyle(parent);
}

function scrollTo(scrollView, offset) {
  const size = { width: 390, height: 844 };
  const nativeEvent = {
    contentOffset: { x: 0, y: 0, ...offset },
    contentSize: { ...size, height: 2_000 },
    layoutMeasurement: size,
  };
  return fireEvent.scroll(scrollView, { nativeEvent });
}

describe('the card face', () => {
  test('does not fade to locked before the server confirms', async () => {
    const app = await renderCardDetail((await createCompanyWithCard()).company);
    await app.setNetworkMode('stalled');

    await pressButton('Lock');

    await screen.findByRole('button', { name: 'Lock', busy: true });
    expect(listAnimatedStyles(await findCardFace('Active'))).toMatchObject([{ opacity: 1 }, { opacity: 0 }]);
  });

  test('fades to locked after the server confirms', async () => {
    await renderCardDetail((await createCompanyWithCard()).company);

    await pressButton('Lock');

    const face = await findCardFace('Locked');
    await waitFor(() => expect(listAnimatedStyles(face)).toMatchObject([{ opacity: 0 }, { opacity: 1 }]));
  });

  test('turns over to reveal the details', async () => {
    const { company } = await createCompanyWithCard();
    await renderCardDetail(company);
    const face = await findCardFace('Active');

    await pressButton('Show details');
    await enterText('Password', company.holder.password);
    await pressButton('Continue');

    await waitFor(() => expect(getAnimatedParentStyle(face).transform).toContainEqual({ rotateY: '180deg' }));
  });
});

describe('Home', () => {
  test('dims a button while it is held', async () => {
    await renderApp({ user: (await createCompanyWithCard()).company.holder });
    const button = await screen.findByRole('button', { name: 'Scan a receipt' });

    await fireEvent(button, 'pressIn');

    await waitFor(() => expect(getAnimatedStyle(button).opacity).toBe(0.85));
  });

  test('grows the limit bar to a new hold', async () => {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 1_000_00 });
    await renderApp({ user: company.holder });
    const limitBar = await screen.findByLabelText(/^€1,000.00 available/);

    await server.authorizePayment(card, { amountMinor: 250_00 });

    await waitFor(() =>
      expect(listAnimatedStyles(limitBar)).toMatchObject([{ width: '25%' }, { width: '0%' }]),
    );
  });

  test('hides the limit of a card outside the view from screen readers', async () => {
    const { company } = await createCompanyWithCard();
    await server.issueCard(company, { monthlyLimitMinor: 500_00 });

    await renderApp({ user: company.holder });

    await screen.findByLabelText('Your cards');
    expect(screen.queryByText('€0 / €500 this month')).toBeNull();
  });

  test('shows the limit of the card that the carousel snaps to', async () => {
    const { company } = await createCompanyWithCard();
    await server.issueCard(company, { monthlyLimitMinor: 500_00 });
    await renderApp({ user: company.holder });
    const carousel = await screen.findByLabelText('Your cards');

    await scrollTo(carousel, { x: carousel.props.snapToOffsets[1] });

    expect(await screen.findByText('€0 / €500 this month')).toBeVisible();
  });

  test('animates the same limit bar to the next card', async () => {
    const { company } = await createCompanyWithCard({ monthlyLimitMinor: 1_000_00 });
    const nextCard = await server.issueCard(company, { monthlyLimitMinor: 500_00 });
    await server.authorizePayment(nextCard, { amountMinor: 250_00 });
    await renderApp({ user: company.holder });
    const limitBar = await screen.findByLabelText(/^€1,000.00 available/);
    const carousel = screen.getByLabelText('Your cards');

    await scrollTo(carousel, { x: carousel.props.snapToOffsets[1] });

    await waitFor(() =>
      expect(listAnimatedStyles(limitBar)).toMatchObject([{ width: '50%' }, { width: '0%' }]),
    );
  });
});

test('a toast moves down when its screen has no tab bar', async () => {
  await renderApp({ user: (await createCompanyWithCard()).company.holder });
  await screen.findByLabelText('Your cards');
  showToast({ message: 'Saved', action: { label: 'Undo', onPress: jest.fn() } });
  const getToastBottom = () => StyleSheet.flatten(screen.getByRole('alert').parent.props.style).bottom;
  const bottomOnHome = await waitFor(getToastBottom);

  await pressButton(/^Virtual card/);

  await waitFor(() => expect(getToastBottom()).toBeLessThan(bottomOnHome));
});

describe('a live row', () => {
  const FRAME_DURATION_MS = 16;
  const FRAME_COUNT = 30;
  let clockSpies = [];

  afterEach(() => {
    for (const spy of clockSpies) spy.mockRestore();
  });

  /** Advances the animation clock by frames instead of real time, so that a busy CPU skips none. */
  function observeFrames(onFrame) {
    const requestFrame = requestAnimationFrame;
    let timestamp = Date.now();
    clockSpies = [
      jest.spyOn(globalThis, '_getAnimationTimestamp').mockImplementation(() => timestamp),
      jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) =>
        requestFrame(() => {
          timestamp += FRAME_DURATION_MS;
          callback(timestamp);
          onFrame();
        }),
      ),
    ];
  }

  /** Returns the vertical offset of a new payment's row after each frame. */
  async function recordArrivalOffsets() {
    const { company, card } = await createCompanyWithCard();
    await renderConnectedHome(company, card);
    const offsets = [];
    observeFrames(() => {
      const merchant = screen.queryByText('Taxi Hamburg', { includeHiddenElements: true });
      if (merchant) offsets.push(getAnimatedParentStyle(merchant).transform[0].translateY);
    });

    await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });
    await waitUntilAnnounced(expect.stringMatching(/^Taxi Hamburg/));
    for (let index = 0; index < FRAME_COUNT; index++) await new Promise(requestAnimationFrame);
    return offsets;
  }

  test('slides in from above', async () => {
    const offsets = await recordArrivalOffsets();

    expect(Math.min(...offsets)).toBeLessThan(0);
    expect(offsets.at(-1)).toBe(0);
  });

  test('does not move when the system reduces motion', async () => {
    // Reanimated reads the system's setting once, on import. Its override logs a warning.
    jest.mocked(console.warn).mockImplementationOnce(() => undefined);
    await render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
    jest.mocked(console.warn).mockClear();

    const offsets = await recordArrivalOffsets();

    expect(Math.min(...offsets)).toBe(0);
  });
});

describe('the first payment of a new day', () => {
  async function renderFeedOfYesterday() {
    const yesterday = addDays(getCalendarDate(new Date(), 'Europe/Berlin'), -1);
    await server.setClock(Date.parse(`${yesterday}T12:00Z`));
    const { company, card } = await createCompanyWithCard();
    for (let index = 0; index < 6; index++) await server.authorizePayment(card);
    await server.setClock(Date.now());
    await renderApp({ user: company.holder });
    await openTab('Transactions');
    await screen.findByText('Yesterday');
    const [list] = screen.container.queryAll(
      (element) => 'onScroll' in element.props && 'maintainVisibleContentPosition' in element.props,
    );

    async function receivePayment() {
      await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });
      await screen.findByText('Today');
    }
    return { list, receivePayment };
  }

  /** The native scroll view scrolls by the distance that FlashList moves this empty view. */
  function getScrollAnchorTop(list) {
    const [anchor] = list.queryAll(
      ({ props }) => props.style?.position === 'absolute' && props.style.height === 0,
    );
    return anchor.props.style.top;
  }

  test('appears in view while the top of the feed is visible', async () => {
    const { list, receivePayment } = await renderFeedOfYesterday();
    await scrollTo(list, { y: 40 });
    const anchorTop = getScrollAnchorTop(list);

    await receivePayment();

    expect(getScrollAnchorTop(list)).toBe(anchorTop);
  });

  test('leaves the rows in place further down', async () => {
    const { list, receivePayment } = await renderFeedOfYesterday();
    await scrollTo(list, { y: 4 * LIST_ITEM_HEIGHT });
    // FlashList selects the row to keep in place 100 ms after the last scroll event.
    await new Promise((resolve) => setTimeout(resolve, 150));
    const anchorTop = getScrollAnchorTop(list);

    await receivePayment();

    expect(getScrollAnchorTop(list)).toBe(anchorTop + 2 * LIST_ITEM_HEIGHT);
  });
});
